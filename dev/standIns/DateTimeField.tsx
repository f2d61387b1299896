export function PreviewDateTimeField(): null {
  return null;
}
