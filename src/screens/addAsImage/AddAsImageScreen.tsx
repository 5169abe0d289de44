export default function AddAsImageScreen(_props: object): null {
  return null;
}
