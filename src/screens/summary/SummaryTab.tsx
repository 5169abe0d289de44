export default function SummaryTab(_props: object): null {
  return null;
}
