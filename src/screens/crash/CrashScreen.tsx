import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
