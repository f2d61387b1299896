import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedCount } from '../../components/AnimatedCount';
import { CountAge } from '../../components/liveCount/CountAge';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { useFormLocalId } from '../../context/FormContext';
import { useCheckErrorCode } from '../../hooks/alerts/useCheckErrorCode';
import { useFormCount } from '../../hooks/alerts/useFormCount';
import { useCanReachServer } from '../../hooks/useConnection';

const LINE_HEIGHT_RATIO = 1.15;

/** The open form's count, large enough to read across a room. */
export function PresentCount({ fontSize }: { fontSize: number }): ReactElement {
  const { t } = useTranslation();
  const localId = useFormLocalId();
  const count = useFormCount(localId);
  const checkErrorCode = useCheckErrorCode(localId);
  const isCounting = useCanReachServer() && !count && !checkErrorCode;

  return (
    <View accessible testID="present-count" style={styles.container}>
      {count && (
        <>
          <AnimatedCount
            count={count.total}
            color="onGradient"
            maxFontSizeMultiplier={1}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
          />
          <Text variant="heading" weight="medium" color="onGradient">
            {t('common.responseUnit', { count: count.total })}
          </Text>
          <CountAge checkedAt={count.checkedAt} />
        </>
      )}
      {isCounting && <Text color="onGradientSecondary">{t('liveCount.present.counting')}</Text>}
      {checkErrorCode && (
        <Text variant="caption" color="onGradient" style={styles.error}>
          {t('liveCount.present.countUnavailable')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  error: { marginTop: SPACING.sm, textAlign: 'center' },
});
