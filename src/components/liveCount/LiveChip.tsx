import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCheckErrorCode } from '../../hooks/alerts/useCheckErrorCode';
import { useFormCount } from '../../hooks/alerts/useFormCount';
import { useIsCountStale } from '../../hooks/alerts/useIsCountStale';
import { useCanReachServer } from '../../hooks/useConnection';
import { Chip } from '../Chip';

/** For a gradient card: "Live" while the count is being updated, otherwise "Paused". */
export function LiveChip({ localId }: { localId: string }): ReactElement {
  const { t } = useTranslation();
  const isStale = useIsCountStale(useFormCount(localId)?.checkedAt);
  const checkErrorCode = useCheckErrorCode(localId);
  const isLive = useCanReachServer() && !isStale && checkErrorCode === null;
  return (
    <Chip
      tone="onGradient"
      icon={isLive ? 'radio-outline' : 'pause'}
      label={t(isLive ? 'liveCount.live' : 'liveCount.paused')}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0 },
});
