import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AutosaveField, type AutosaveFieldProps } from '../../../../components/AutosaveField';
import { FONT_FAMILY } from '../../../../config/typography';
import { setDescription, setTitle } from '../../../../domain/forms/itemEdits/questionEdits';
import { isQuestionItem } from '../../../../domain/forms/questions';
import type { Item } from '../../../../domain/forms/types';
import { useItemEditor } from '../useItemEditor';

interface ItemTextFieldProps extends Pick<AutosaveFieldProps, 'autoFocus' | 'onNext'> {
  item: Item;
}

export function TitleField({ item, ...fieldProps }: ItemTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const contentKind = item.pageBreakItem ? 'section' : 'item';
  return (
    <AutosaveField
      label={t(`inspector.title.${isQuestionItem(item) ? 'question' : contentKind}`)}
      value={item.title ?? ''}
      onSave={(title) => editItem(setTitle, title)}
      style={styles.title}
      {...fieldProps}
    />
  );
}

export function DescriptionField({ item, ...fieldProps }: ItemTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  return (
    <AutosaveField
      kind="paragraph"
      label={t('inspector.description')}
      value={item.description ?? ''}
      onSave={(description) => editItem(setDescription, description)}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONT_FAMILY.medium },
});
