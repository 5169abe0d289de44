export default function CaptureScreen(_props: object): null {
  return null;
}
