export default function PageEditorScreen(_props: object): null {
  return null;
}
