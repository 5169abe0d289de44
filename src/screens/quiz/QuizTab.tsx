export default function QuizTab(_props: object): null {
  return null;
}
