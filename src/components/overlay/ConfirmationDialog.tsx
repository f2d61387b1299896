import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '../../config/layout';
import type { ConfirmationRequest } from '../../context/OverlayContext';
import { createStylesHook } from '../../context/ThemeContext';
import { Button } from '../Button';
import { Text } from '../Text';
import { DialogLayer } from './DialogLayer';

interface ConfirmationDialogProps extends ConfirmationRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

/** It has no transition, so that the caller can close a sheet or present another view at once. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <DialogLayer label={title} onCancel={() => onAnswer(false)}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </View>
    </DialogLayer>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
