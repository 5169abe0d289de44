export default function LibraryScreen(_props: object): null {
  return null;
}
