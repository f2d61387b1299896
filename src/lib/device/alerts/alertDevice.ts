export interface AlertDevice {}
export function createAlertDevice(): AlertDevice {
  return {};
}
