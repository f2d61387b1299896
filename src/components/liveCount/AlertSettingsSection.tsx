import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccountServices } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { hasToggleOn } from '../../domain/alerts/alertSettings';
import { createSearchMatcher } from '../../domain/text';
import { useFormSummaries } from '../../hooks/forms/useFormSummaries';
import { Card } from '../Card';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { FormAlertCard } from './FormAlertCard';

const RECENT_FORM_COUNT = 5;

/** Lists the most recent forms and all that have a toggle on. A search finds the others. */
export function AlertSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { keepsAppRunning } = useServices().device.alerts.liveCount;
  const settings = useStore(useAccountServices().alerts.settingsStore);
  const summaries = useFormSummaries();
  const [query, setQuery] = useState('');
  const [expandedLocalId, setExpandedLocalId] = useState(
    () => summaries.find(({ localId }) => hasToggleOn(settings.get(localId)))?.localId,
  );

  const matchingForms = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return query === '' ? summaries : summaries.filter(({ title }) => matchesQuery(title));
  }, [query, summaries]);
  const shownForms = matchingForms.filter(
    ({ localId }, index) =>
      index < RECENT_FORM_COUNT ||
      localId === expandedLocalId ||
      hasToggleOn(settings.get(localId)),
  );
  const hiddenFormCount = matchingForms.length - shownForms.length;

  return (
    <>
      <SectionLabel>{t('liveCount.settings.title')}</SectionLabel>
      {(summaries.length > RECENT_FORM_COUNT || query !== '') && (
        <SearchField label={t('liveCount.settings.search')} value={query} onChangeText={setQuery} />
      )}
      {shownForms.map((summary) => {
        const isExpanded = summary.localId === expandedLocalId;
        return (
          <FormAlertCard
            key={summary.localId}
            summary={summary}
            isExpanded={isExpanded}
            onPress={() => setExpandedLocalId(isExpanded ? undefined : summary.localId)}
          />
        );
      })}
      {shownForms.length === 0 && (
        <Card>
          <Text color="textSecondary">
            {t(`liveCount.settings.${summaries.length === 0 ? 'noForms' : 'noMatches'}`)}
          </Text>
        </Card>
      )}
      {hiddenFormCount > 0 && (
        <Text variant="label" color="textSecondary">
          {t('liveCount.settings.hiddenForms', { count: hiddenFormCount })}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t(`liveCount.settings.${keepsAppRunning ? 'delayWithService' : 'delayWithoutService'}`)}
      </Text>
    </>
  );
}
