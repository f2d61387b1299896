import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import { getScore } from '../../../domain/responses/marks';
import {
  type Respondent,
  type RespondentOrder,
  searchRespondents,
  sortRespondents,
} from '../../../domain/responses/respondents';
import { useSubmittedTime } from '../../../hooks/responses/useSubmittedTime';
import { formatScore, getRespondentName } from '../labels';
import { NoMatches } from '../NoMatches';

interface RespondentPickerProps {
  respondents: readonly Respondent[];
  currentRespondent: Respondent;
  maxScore: number | null;
  order: RespondentOrder;
  onOrderChange: (order: RespondentOrder) => void;
  onSelect: (respondent: Respondent) => void;
}

export function RespondentPicker({
  respondents,
  currentRespondent,
  maxScore,
  order,
  onOrderChange,
  onSelect,
}: RespondentPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedRespondents = useMemo(
    () => sortRespondents(respondents, order),
    [respondents, order],
  );
  const matches = useMemo(
    () => searchRespondents(sortedRespondents, deferredQuery, getRespondentName),
    [sortedRespondents, deferredQuery],
  );
  const orders: RespondentOrder[] =
    maxScore === null ? ['time', 'name'] : ['time', 'name', 'score'];

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('responses.picker.search')} value={query} onChangeText={setQuery} />
        <SegmentedControl
          segmentRole="radio"
          label={t('responses.picker.order.label')}
          segments={orders.map((value) => ({ value, label: t(`responses.picker.order.${value}`) }))}
          selectedValue={order}
          onSelect={onOrderChange}
        />
      </View>
      <FlashList
        // Each order and each search starts at the top.
        key={`${order} ${deferredQuery}`}
        data={matches}
        keyExtractor={({ response }) => response.responseId}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoMatches onClearSearch={() => setQuery('')} />}
        renderItem={({ item }) => (
          <RespondentRow
            respondent={item}
            maxScore={maxScore}
            isCurrent={item === currentRespondent}
            onSelect={onSelect}
          />
        )}
      />
    </>
  );
}

interface RespondentRowProps extends Pick<RespondentPickerProps, 'maxScore' | 'onSelect'> {
  respondent: Respondent;
  isCurrent: boolean;
}

function RespondentRow({
  respondent,
  maxScore,
  isCurrent,
  onSelect,
}: RespondentRowProps): ReactElement {
  const name = getRespondentName(respondent);
  return (
    <ListRow
      testID="responses-picker-row"
      title={name}
      titleColor={isCurrent ? 'primary' : 'text'}
      subtitle={useSubmittedTime(respondent.response)}
      accessibilityState={{ selected: isCurrent }}
      leading={<Avatar name={respondent.name ?? '#'} />}
      trailing={
        <>
          {isCurrent && <Icon name="checkmark" color="primary" />}
          {maxScore !== null && (
            <Chip label={formatScore(getScore(respondent.response), maxScore)} />
          )}
        </>
      }
      onPress={() => onSelect(respondent)}
      style={useStyles().row}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
