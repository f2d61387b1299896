import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveField } from '../../../../components/AutosaveField';
import { Button } from '../../../../components/Button';
import { ItemImage } from '../../../../components/formItems/ItemImage';
import { updateImage } from '../../../../domain/forms/itemEdits/questionEdits';
import type { FormImage, Item } from '../../../../domain/forms/types';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { FieldGroup } from '../fields/FieldGroup';
import type { InspectorProps } from '../inspectorProps';
import { useItemEditor } from '../useItemEditor';

interface ImageFieldsProps extends Pick<InspectorProps, 'pickImage'> {
  item: Item;
  image: FormImage;
}

export function ImageFields({ item, image, pickImage }: ImageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const [replaceImage, isReplacing] = useAsyncAction(async () => {
    const sourceUri = await pickImage();
    if (sourceUri !== null) {
      editItem(updateImage, { sourceUri });
    }
  });

  return (
    <>
      <ItemImage image={image} />
      <Button
        variant="secondary"
        size="medium"
        icon="images-outline"
        label={t('inspector.image.replace')}
        isBusy={isReplacing}
        onPress={replaceImage}
      />
      <FieldGroup heading={t('inspector.image.altText')}>
        <AutosaveField
          label={t('inspector.image.altText')}
          placeholder={t('inspector.image.altTextPlaceholder')}
          value={image.altText ?? ''}
          onSave={(altText) => editItem(updateImage, { altText })}
        />
      </FieldGroup>
    </>
  );
}
