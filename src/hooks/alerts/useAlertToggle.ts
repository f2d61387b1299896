import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { isLiveCountOn } from '../../domain/alerts/alertSettings';
import type { AppErrorCode } from '../../domain/errorCodes';
import { getErrorCode } from '../../lib/getErrorCode';
import type { ToggleName } from '../../services/alerts/ToggleManager';
import { useAsyncAction } from '../useAsyncAction';
import { useAlertSettings } from './useAlertSettings';

export interface AlertToggle {
  isOn: boolean;
  isBusy: boolean;
  /** The system settings forbid it; turning it on opens them. */
  isBlocked: boolean;
  /** Why the last change failed. */
  errorCode: AppErrorCode | null;
  setIsOn(isOn: boolean): void;
  /** Repeats the failed change, or else the registration, which resumes a stopped check. */
  retryChange(): void;
}

export function useAlertToggle(
  localId: string,
  toggleName: ToggleName,
  onChanged?: () => void,
): AlertToggle {
  const { alerts } = useAccountServices();
  const { device } = useServices();
  const settings = useAlertSettings(localId);
  const isOn = toggleName === 'alerts' ? settings.isAlertOn : isLiveCountOn(settings);
  const isBlocked = useStore(
    alerts.statusStore,
    ({ isPermissionDenied, isLiveCountBlocked }) =>
      isPermissionDenied || (toggleName === 'liveCount' && isLiveCountBlocked),
  );
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  async function changeToggle(shouldTurnOn: boolean): Promise<void> {
    setErrorCode(null);
    if (shouldTurnOn && isBlocked) {
      await device.alerts.openSystemSettings();
    } else {
      await alerts.setToggle(localId, toggleName, shouldTurnOn);
      onChanged?.();
    }
  }

  const [setIsOn, isBusy] = useAsyncAction(changeToggle, (error) =>
    setErrorCode(getErrorCode(error)),
  );
  const retryChange = (): void => setIsOn(errorCode === null ? isOn : !isOn);
  return { isOn, isBusy, isBlocked, errorCode, setIsOn, retryChange };
}
