export function PreviewScreen(_props: object): null {
  return null;
}
