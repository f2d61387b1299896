import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NoMatches({ onClearSearch }: { onClearSearch: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('responses.noMatches.title')}
      message={t('responses.noMatches.message')}
    >
      <Button variant="secondary" label={t('common.clearSearch')} onPress={onClearSearch} />
    </EmptyState>
  );
}
