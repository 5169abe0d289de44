export default function ReviewScreen(_props: object): null {
  return null;
}
