import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ItemTypeIcon } from '../../../components/ItemTypeIcon';
import { SheetHeader } from '../../../components/SheetHeader';
import { SPACING } from '../../../config/layout';
import { isEditableQuestion } from '../../../domain/forms/itemEdits/capabilities';
import { getItemType } from '../../../domain/forms/itemTypes';
import { ContentItemFields } from './ContentItemFields';
import type { InspectorProps } from './inspectorProps';
import { InspectorScrollView } from './InspectorScrollView';
import { ItemActions } from './ItemActions';
import { QuestionInspector } from './QuestionInspector';
import { useInspectedItem } from './useInspectedItem';

interface InspectorPaneProps extends InspectorProps {
  onClose: () => void;
}

/** The Inspector as a tablet's side pane. */
export function InspectorPane({ onClose, ...props }: InspectorPaneProps): ReactElement | null {
  const { t } = useTranslation();
  const item = useInspectedItem(props.itemId);
  if (!item) {
    return null;
  }
  const itemType = getItemType(item);
  return (
    <Card key={item.itemId} role="region" aria-label={t('inspector.label')} style={styles.pane}>
      <SheetHeader
        title={t(`common.itemType.${itemType}`)}
        leading={<ItemTypeIcon itemType={itemType} />}
        onClose={onClose}
      />
      {isEditableQuestion(item) ? (
        <QuestionInspector item={item} {...props} />
      ) : (
        <InspectorScrollView>
          <ContentItemFields item={item} {...props} />
        </InspectorScrollView>
      )}
      <View style={styles.footer}>
        <ItemActions item={item} {...props} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, paddingHorizontal: 0, paddingTop: 10 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
