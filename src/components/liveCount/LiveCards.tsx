export function LiveCards(_props: object): null {
  return null;
}
