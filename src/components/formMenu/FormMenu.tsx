export function FormMenu(_props: object): null {
  return null;
}
