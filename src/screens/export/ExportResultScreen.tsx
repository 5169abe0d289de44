export default function ExportResultScreen(_props: object): null {
  return null;
}
