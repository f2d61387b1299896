import { diffWordsWithSpace } from 'diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { useColors } from '../../context/ThemeContext';
import type { Overlap } from '../../domain/changes/summarizeConflict';
import type { Form } from '../../domain/forms/types';
import { getShortItemTitle } from '../formItems/getItemTitle';
import { Text } from '../Text';
import { describeReapplyOutcome, formatChangeValue, getChangeSubject } from './describeChange';

interface OverlapComparisonProps {
  overlap: Overlap;
  localForm: Form;
  remoteForm: Form;
}

/** Both versions of something that was changed online and on this device. */
export function OverlapComparison({
  overlap,
  localForm,
  remoteForm,
}: OverlapComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { remoteChange, localChange } = overlap;
  const remoteText = formatChangeValue(remoteChange, remoteForm);
  const localText = formatChangeValue(localChange, localForm);
  const field = 'field' in remoteChange ? remoteChange.field : null;
  const emptyText = t(field === 'settings' ? 'sync.value.changed' : 'sync.value.none');

  return (
    <View style={styles.overlap}>
      <View>
        <Text variant="control">{getChangeSubject(remoteChange, remoteForm)}</Text>
        {'item' in remoteChange && field !== 'title' && (
          <Text variant="caption" color="textSecondary">
            {getShortItemTitle(remoteChange.item)}
          </Text>
        )}
      </View>
      <View style={styles.versions}>
        <Version side="remote" text={remoteText || emptyText} otherText={localText} />
        <Version side="local" text={localText || emptyText} otherText={remoteText} />
      </View>
      <Text variant="caption" color="textSecondary">
        {describeReapplyOutcome(overlap)}
      </Text>
    </View>
  );
}

interface VersionProps {
  side: 'remote' | 'local';
  text: string;
  otherText: string;
}

/** Words that `otherText` lacks are bold. */
function Version({ side, text, otherText }: VersionProps): ReactElement {
  const { t } = useTranslation();
  const tone = side === 'remote' ? 'violet' : 'primary';
  const backgroundColor = useColors()[`${tone}Container`];
  const parts = diffWordsWithSpace(otherText, text).filter((part) => !part.removed);
  return (
    <View accessible testID={`conflict-${side}`} style={[styles.version, { backgroundColor }]}>
      <Text variant="sectionLabel" color={tone}>
        {t(`sync.conflict.${side}Version`)}
      </Text>
      <Text variant="control">
        {parts.map((part, index) => (
          <Text key={index} variant="control" weight={part.added ? 'bold' : 'regular'}>
            {part.value}
          </Text>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlap: { gap: SPACING.sm },
  versions: { flexDirection: 'row', gap: 10 },
  version: { flex: 1, gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.field },
});
