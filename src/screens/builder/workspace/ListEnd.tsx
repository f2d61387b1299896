import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
      <AppendButton variant="primary" />
    </EmptyState>
  );
}

/** Adds at the end of the form, whichever card is selected. */
export function AppendButton({
  variant = 'secondary',
}: Pick<ButtonProps, 'variant'>): ReactElement | null {
  const { t } = useTranslation();
  const { selectItem, openTypeMenu } = useBuilder();
  const canEdit = useFormState((state) => state.canEdit);

  function handlePress(): void {
    selectItem(null);
    openTypeMenu();
  }

  return canEdit ? (
    <Button variant={variant} icon="add" label={t('builder.add.question')} onPress={handlePress} />
  ) : null;
}
