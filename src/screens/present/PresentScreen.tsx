export function PresentScreen(_props: object): null {
  return null;
}
