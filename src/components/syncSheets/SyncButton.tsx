export function SyncButton(_props: object): null {
  return null;
}
