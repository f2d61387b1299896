import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

/** Shown for an old notification or link to a form that is not in this account's list. */
export function FormMissingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="search"
          title={t('common.formMissing.title')}
          message={t('common.formMissing.message')}
        >
          <Button
            label={t('common.formMissing.action')}
            onPress={() => navigation.navigate('Home', { screen: 'FormList' }, { pop: true })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
