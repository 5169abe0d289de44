export default function TextEditorScreen(_props: object): null {
  return null;
}
