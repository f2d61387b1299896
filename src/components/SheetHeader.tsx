import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../config/layout';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** `done` suits content that saves as it changes; `close` suits a menu or a decision. */
  closeButton?: 'done' | 'close';
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  closeButton = 'done',
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.labels}>
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {closeButton === 'done' ? (
        <Button variant="text" label={t('common.done')} onPress={onClose} />
      ) : (
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.touchTarget,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  labels: { flex: 1 },
  close: { marginHorizontal: -10 },
});
