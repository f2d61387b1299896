export function PrivacyScreen(_props: object): null {
  return null;
}
