import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { ItemTypeIcon } from '../../../components/ItemTypeIcon';
import { isEditableQuestion } from '../../../domain/forms/itemEdits/capabilities';
import { getItemType } from '../../../domain/forms/itemTypes';
import type { SheetControl } from '../../../hooks/useSheet';
import { ContentItemFields } from './ContentItemFields';
import type { InspectorProps } from './inspectorProps';
import { ItemActions } from './ItemActions';
import { QuestionInspector } from './QuestionInspector';
import { useInspectedItem } from './useInspectedItem';

const QUESTION_SHEET_HEIGHT = 710;

interface InspectorSheetProps extends InspectorProps {
  control: SheetControl;
  /** A sheet to present above this one. */
  children: ReactNode;
}

export function InspectorSheet({
  control,
  children,
  ...props
}: InspectorSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const item = useInspectedItem(props.itemId);
  if (!item) {
    return null;
  }
  const itemType = getItemType(item);
  const hasTabs = isEditableQuestion(item);
  return (
    <BottomSheet
      control={control}
      title={t(`common.itemType.${itemType}`)}
      leading={<ItemTypeIcon itemType={itemType} />}
      maxHeight={hasTabs ? QUESTION_SHEET_HEIGHT : undefined}
      // At a fixed height, the tabs stay in place while the content below them changes.
      layout={hasTabs ? 'fill' : 'scroll'}
      footer={<ItemActions item={item} {...props} />}
    >
      {hasTabs ? (
        <QuestionInspector key={item.itemId} item={item} {...props} />
      ) : (
        <ContentItemFields key={item.itemId} item={item} {...props} />
      )}
      {children}
    </BottomSheet>
  );
}
