export default function DocumentScreen(_props: object): null {
  return null;
}
