import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { FormHeader } from '../../components/FormHeader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { READABLE_COLUMN, SPACING } from '../../config/layout';
import type { Respondent } from '../../domain/responses/respondents';
import { useResponses } from '../../hooks/responses/useResponses';
import { useResponsesRefresh } from '../../hooks/responses/useResponsesRefresh';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ResponsesState } from '../../services/responses/responsesState';
import { ExportButton } from './ExportButton';
import { IndividualTab } from './individual/IndividualTab';
import { DownloadStatus } from './status/DownloadStatus';
import { NoResponses } from './status/NoResponses';
import { SummaryTab } from './summary/SummaryTab';

const TABS = ['summary', 'individual'] as const;

export function ResponsesScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useResponses('all');
  const refreshControl = useRefreshControl(useResponsesRefresh());
  const hasResponses = state.responses.length > 0;

  return (
    <Screen>
      <FormHeader>
        <ExportButton state={state} />
      </FormHeader>
      <ConnectionBanner offlineMessage={hasResponses ? t('responses.offline') : undefined} />
      {hasResponses ? (
        <ResponseTabs state={state} />
      ) : (
        <ScrollContent refreshControl={refreshControl}>
          <NoResponses state={state} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function ResponseTabs({ state }: { state: ResponsesState }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const [selection, setSelection] = useState<Respondent | null>(null);
  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('responses.tabs.label')}
          segments={TABS.map((value) => ({ value, label: t(`responses.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={setTab}
        />
        <DownloadStatus state={state} />
      </View>
      {tab === 'summary' ? (
        <SummaryTab responses={state.responses} />
      ) : (
        <IndividualTab responses={state.responses} selection={selection} onSelect={setSelection} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...READABLE_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
