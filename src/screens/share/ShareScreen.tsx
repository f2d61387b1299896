export function ShareScreen(_props: object): null {
  return null;
}
