import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useBuilder } from '../BuilderContext';

export function EmptyForm(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useFormState((state) => state.canEdit);
  return (
    <EmptyState
      icon="create"
      title={t('builder.empty.title')}
      message={canEdit ? t('builder.empty.message') : t('builder.empty.viewOnlyMessage')}
    >
      <AppendButton variant="primary" style={styles.emptyFormButton} />
    </EmptyState>
  );
}

/** Adds at the end of the form, whichever card is selected. */
export function AppendButton({
  variant = 'secondary',
  style,
}: Pick<ButtonProps, 'variant' | 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const { selectItem, openTypeMenu } = useBuilder();
  const canEdit = useFormState((state) => state.canEdit);

  function handlePress(): void {
    selectItem(null);
    openTypeMenu();
  }

  return canEdit ? (
    <Button
      variant={variant}
      icon="add"
      label={t('builder.add.question')}
      onPress={handlePress}
      style={style}
    />
  ) : null;
}

const styles = StyleSheet.create({
  // At full width it would run under the floating button on a small phone.
  emptyFormButton: { alignSelf: 'center' },
});
