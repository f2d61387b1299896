export function createPreviewAlertDevice(): object {
  return {};
}
