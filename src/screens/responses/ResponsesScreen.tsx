export function ResponsesScreen(_props: object): null {
  return null;
}
