import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ItemImage } from '../../../../components/formItems/ItemImage';
import { SPACING } from '../../../../config/layout';
import { getItemImage } from '../../../../domain/forms/getItemImage';
import { getReadOnlyReason } from '../../../../domain/forms/itemEdits/capabilities';
import { getChoiceLabels } from '../../../../domain/forms/itemEdits/labels';
import type { Item } from '../../../../domain/forms/types';
import { DescriptionField, TitleField } from '../fields/ItemTextFields';
import { ReadOnlyNotice } from '../fields/ReadOnlyNotice';
import type { InspectorProps } from '../inspectorProps';
import type { LabelListHandle } from '../list/LabelList';
import { AnswerFields } from './AnswerFields';
import { QuestionToggles } from './QuestionToggles';
import { ReadOnlyOptions } from './ReadOnlyOptions';
import { TypeSelector } from './TypeSelector';

interface QuestionTabProps extends Pick<InspectorProps, 'shouldFocusTitle' | 'onItemIdChange'> {
  item: Item;
}

export function QuestionTab({
  item,
  shouldFocusTitle,
  onItemIdChange,
}: QuestionTabProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<LabelListHandle>(null);
  const [hasDescriptionField, setHasDescriptionField] = useState(Boolean(item.description));
  const [isSelectingType, setIsSelectingType] = useState(false);
  const readOnlyReason = getReadOnlyReason(item);
  const hasList = !readOnlyReason && getChoiceLabels(item).length > 0;
  const image = getItemImage(item);
  const noticeReason = readOnlyReason ?? (image && 'questionImage');

  function toggleTypeSelector(): void {
    Keyboard.dismiss();
    setIsSelectingType(!isSelectingType);
  }

  function handleTypeSelected(itemId: string): void {
    setIsSelectingType(false);
    if (itemId !== item.itemId) {
      onItemIdChange(itemId);
    }
  }

  return (
    <>
      <TitleField
        item={item}
        autoFocus={shouldFocusTitle}
        onNext={hasList ? () => listRef.current?.focusEntry(0) : undefined}
      />
      {hasDescriptionField && <DescriptionField item={item} autoFocus={!item.description} />}
      <View style={styles.links}>
        {!hasDescriptionField && (
          <Button
            variant="text"
            size="medium"
            icon="add"
            label={t('inspector.addDescription')}
            onPress={() => setHasDescriptionField(true)}
          />
        )}
        {!readOnlyReason && (
          <Button
            variant="text"
            size="medium"
            icon={isSelectingType ? 'chevron-up' : 'swap-horizontal'}
            label={t('inspector.type.change')}
            onPress={toggleTypeSelector}
            style={styles.typeButton}
          />
        )}
      </View>
      {isSelectingType && <TypeSelector item={item} onSelected={handleTypeSelected} />}
      {image && <ItemImage image={image} />}
      {noticeReason && <ReadOnlyNotice reason={noticeReason} />}
      {readOnlyReason ? (
        <ReadOnlyOptions item={item} />
      ) : (
        <AnswerFields item={item} firstListRef={listRef} />
      )}
      <QuestionToggles item={item} />
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -SPACING.sm },
  typeButton: { marginLeft: 'auto' },
});
