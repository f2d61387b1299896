import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemTypeIcon } from '../../components/ItemTypeIcon';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { getItemType } from '../../domain/forms/itemTypes';
import { createTemplateItems, type TemplateId } from './templates';

export function TemplateContents({ templateId }: { templateId: TemplateId }): ReactElement | null {
  const { t } = useTranslation();
  const items = createTemplateItems(templateId);
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <SectionLabel>{t('templates.includes')}</SectionLabel>
      {items.map((item) => (
        <View key={item.title} style={styles.row}>
          <ItemTypeIcon itemType={getItemType(item)} />
          <Text variant="caption" style={styles.title}>
            {item.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
