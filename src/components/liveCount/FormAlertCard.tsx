import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertState } from '../../domain/alerts/alertSettings';
import { useAlertSettings } from '../../hooks/alerts/useAlertSettings';
import { useCheckErrorCode } from '../../hooks/alerts/useCheckErrorCode';
import type { FormSummary } from '../../services/forms/types';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Divider } from '../Divider';
import { FormIcon } from '../FormIcon';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { AlertToggles } from './AlertToggles';

const CHIP_PROPS = {
  alerts: { tone: 'primary', icon: 'notifications-outline' },
  live: { tone: 'success', icon: 'radio-outline' },
  ended: { tone: 'warning', icon: 'time-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface FormAlertCardProps {
  summary: FormSummary;
  isExpanded: boolean;
  onPress: () => void;
}

export function FormAlertCard({ summary, isExpanded, onPress }: FormAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { localId } = summary;
  const state = getAlertState(useAlertSettings(localId), useCheckErrorCode(localId) !== null);
  const stateLabel = t(`liveCount.settings.state.${state}`);
  const stateBadge =
    state === 'off' ? (
      <Text variant="caption" color="textSecondary">
        {stateLabel}
      </Text>
    ) : (
      <Chip label={stateLabel} {...CHIP_PROPS[state]} />
    );

  return (
    <Card variant="rows" testID="settings-alert-card">
      <ListRow
        title={summary.title || t('common.untitledForm')}
        aria-expanded={isExpanded}
        onPress={onPress}
        leading={<FormIcon isQuiz={summary.isQuiz} />}
        trailing={
          <>
            {!isExpanded && stateBadge}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
          </>
        }
      />
      {isExpanded && (
        <>
          <Divider />
          <AlertToggles localId={localId} />
        </>
      )}
    </Card>
  );
}
