export default function ExportScreen(_props: object): null {
  return null;
}
