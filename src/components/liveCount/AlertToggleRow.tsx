import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertToggle } from '../../hooks/alerts/useAlertToggle';
import { useCanReachServer } from '../../hooks/useConnection';
import { ToggleRow } from '../ToggleRow';

interface AlertToggleRowProps {
  toggle: AlertToggle;
  title: string;
  subtitle?: string;
  /** Replaces `subtitle`. */
  warning?: string;
  isFormCreated: boolean;
}

/** A toggle that is on can always be turned off; one that is off says what it is waiting for. */
export function AlertToggleRow({
  toggle,
  title,
  subtitle,
  warning,
  isFormCreated,
}: AlertToggleRowProps): ReactElement {
  const { t } = useTranslation();
  const canReachServer = useCanReachServer();

  function getDisabledReason(): string | undefined {
    if (toggle.isOn || toggle.isBlocked) {
      return undefined;
    }
    if (!canReachServer) {
      return t('common.needsConnection');
    }
    return isFormCreated ? undefined : t('liveCount.toggles.needsSync');
  }

  const disabledReason = getDisabledReason();
  const shownWarning = toggle.isBlocked ? t('liveCount.toggles.turnOnInSettings') : warning;

  return (
    <ToggleRow
      title={title}
      subtitle={disabledReason ?? shownWarning ?? subtitle}
      subtitleColor={shownWarning && !disabledReason ? 'warning' : 'textSecondary'}
      value={toggle.isOn}
      isBusy={toggle.isBusy}
      isDisabled={disabledReason !== undefined}
      onValueChange={toggle.setIsOn}
    />
  );
}
