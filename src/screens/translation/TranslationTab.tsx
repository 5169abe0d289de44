export default function TranslationTab(_props: object): null {
  return null;
}
