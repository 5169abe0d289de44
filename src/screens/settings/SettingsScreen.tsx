export default function SettingsScreen(_props: object): null {
  return null;
}
