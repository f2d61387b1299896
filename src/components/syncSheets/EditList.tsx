import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../config/colors';
import { SPACING } from '../../config/layout';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import type { EditDescription } from './describeChange';

const PAGE_SIZE = 30;

interface EditListProps {
  heading: string;
  edits: readonly EditDescription[];
  tone: Tone;
}

export function EditList({ heading, edits, tone }: EditListProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (edits.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={heading} style={styles.list}>
      <SectionLabel>{heading}</SectionLabel>
      {edits.slice(0, visibleCount).map(({ icon, title, detail }, index) => (
        <View key={index} accessible style={styles.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.labels}>
            <Text variant="label">{title}</Text>
            {detail !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={3}>
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
      {edits.length > visibleCount && (
        <Button
          variant="neutral"
          size="medium"
          label={t('sync.showMore', { count: edits.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, marginTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
});
