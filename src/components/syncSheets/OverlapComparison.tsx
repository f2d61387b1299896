import { diffWordsWithSpace } from 'diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { useColors } from '../../context/ThemeContext';
import type { ConflictForms, Overlap } from '../../domain/changes/summarizeConflict';
import { getShortItemTitle } from '../formItems/getItemTitle';
import { Text } from '../Text';
import { formatChangeValue, getChangeSubject } from './describeChange';

/** The diff is quadratic in this. Texts that differ by more tokens are shown with no bold words. */
const MAX_EDIT_DISTANCE = 100;

interface OverlapComparisonProps {
  overlap: Overlap;
  forms: ConflictForms;
}

/** Both versions of something that was changed online and on this device. */
export function OverlapComparison({ overlap, forms }: OverlapComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { remoteChange, localChange, mergedChange, outcome } = overlap;
  const remoteText = formatChangeValue(remoteChange, forms.remote);
  const localText = formatChangeValue(localChange, forms.local);
  const mergedText = formatChangeValue(mergedChange, forms.merged);
  const subject = getChangeSubject(
    remoteChange,
    outcome === 'deletes' ? forms.remote : forms.merged,
  );
  const field = 'field' in remoteChange ? remoteChange.field : null;
  const emptyText = t(field === 'settings' ? 'sync.value.changed' : 'sync.value.none');

  return (
    <View style={styles.overlap}>
      <View>
        <Text variant="control">{subject}</Text>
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
        {t(`sync.conflict.outcome.${outcome}`, { value: mergedText || emptyText })}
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
  const diff = diffWordsWithSpace(otherText, text, { maxEditLength: MAX_EDIT_DISTANCE });
  const parts = diff?.filter((part) => !part.removed) ?? [{ value: text, added: false }];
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
  overlap: { gap: SPACING.sm, marginBottom: SPACING.xs },
  versions: { flexDirection: 'row', gap: 10 },
  version: { flex: 1, gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.field },
});
