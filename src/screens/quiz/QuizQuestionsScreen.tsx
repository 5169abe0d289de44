export default function QuizQuestionsScreen(_props: object): null {
  return null;
}
