export default function PagePreviewScreen(_props: object): null {
  return null;
}
