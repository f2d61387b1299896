import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../context/AccountContext';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { isLiveCountOn } from '../../domain/alerts/alertSettings';
import { useAlertSettings } from '../../hooks/alerts/useAlertSettings';
import { useAlertToggle } from '../../hooks/alerts/useAlertToggle';
import { useCheckErrorCode } from '../../hooks/alerts/useCheckErrorCode';
import { useFormSummaries } from '../../hooks/forms/useFormSummaries';
import { Divider } from '../Divider';
import { AlertErrorBanner } from './AlertErrorBanner';
import { AlertToggleRow } from './AlertToggleRow';

/** One form's "Response alerts" and "Live count" rows, for a `rows` card. */
export function AlertToggles({ localId }: { localId: string }): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const { settingsStore } = useAccountServices().alerts;
  const { keepsAppRunning } = useServices().device.alerts.liveCount;
  const summary = useFormSummaries().find((form) => form.localId === localId);
  const { wasLiveCountEnded } = useAlertSettings(localId);
  const checkErrorCode = useCheckErrorCode(localId);
  const liveCountToggle = useAlertToggle(localId, 'liveCount');

  /** Any one live count keeps the alerts of every form prompt. */
  function offerLiveCount(): void {
    const settings = settingsStore.getState();
    const hasLiveCount = [...settings.values()].some(isLiveCountOn);
    if (keepsAppRunning && settings.get(localId)?.isAlertOn && !hasLiveCount) {
      showSnackbar({
        message: t('liveCount.toggles.offerLiveCount'),
        action: {
          label: t('liveCount.toggles.start'),
          onPress: () => liveCountToggle.setIsOn(true),
        },
      });
    }
  }

  const alertsToggle = useAlertToggle(localId, 'alerts', offerLiveCount);
  const toggles = [alertsToggle, liveCountToggle];
  const toggleToRetry =
    toggles.find(({ errorCode }) => errorCode !== null) ?? toggles.find(({ isOn }) => isOn);
  const errorCode = toggleToRetry?.errorCode ?? checkErrorCode;
  const isFormCreated = Boolean(summary?.formId);

  return (
    <>
      <AlertToggleRow
        toggle={alertsToggle}
        title={t('liveCount.toggles.alerts')}
        isFormCreated={isFormCreated}
      />
      <Divider />
      <AlertToggleRow
        toggle={liveCountToggle}
        title={t('liveCount.toggles.liveCount')}
        subtitle={t(
          `liveCount.toggles.${keepsAppRunning ? 'onLockScreenForOneHour' : 'onLockScreen'}`,
        )}
        warning={wasLiveCountEnded ? t('liveCount.toggles.ended') : undefined}
        isFormCreated={isFormCreated}
      />
      {summary && toggleToRetry && errorCode && (
        <AlertErrorBanner
          summary={summary}
          errorCode={errorCode}
          onRetry={toggleToRetry.retryChange}
        />
      )}
    </>
  );
}
