export function BrowseDriveScreen(_props: object): null {
  return null;
}
