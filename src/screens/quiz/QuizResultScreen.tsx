export default function QuizResultScreen(_props: object): null {
  return null;
}
