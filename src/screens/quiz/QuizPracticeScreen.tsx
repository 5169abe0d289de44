export default function QuizPracticeScreen(_props: object): null {
  return null;
}
