export function useAlertTapNavigation(): void {}
