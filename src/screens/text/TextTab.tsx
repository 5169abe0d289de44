export default function TextTab(_props: object): null {
  return null;
}
