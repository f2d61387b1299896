import type { ReactElement } from 'react';

import { getItemTitle } from '../../../components/formItems/getItemTitle';
import { Text } from '../../../components/Text';
import { getReadOnlyReason } from '../../../domain/forms/itemEdits/capabilities';
import type { Item } from '../../../domain/forms/types';
import { useRefreshHold } from '../../../hooks/forms/useRefreshHold';
import { DescriptionField, TitleField } from './fields/ItemTextFields';
import { ReadOnlyNotice } from './fields/ReadOnlyNotice';
import { ImageFields } from './image/ImageFields';
import type { InspectorProps } from './inspectorProps';

interface ContentItemFieldsProps extends Pick<InspectorProps, 'shouldFocusTitle' | 'pickImage'> {
  item: Item;
}

/** The fields of a section, text, image or video, or the summary of an item that is read-only. */
export function ContentItemFields({
  item,
  shouldFocusTitle,
  pickImage,
}: ContentItemFieldsProps): ReactElement {
  const readOnlyReason = getReadOnlyReason(item);
  useRefreshHold();

  if (readOnlyReason) {
    return (
      <>
        <Text variant="cardTitle">{getItemTitle(item)}</Text>
        {item.description ? <Text color="textSecondary">{item.description}</Text> : null}
        <ReadOnlyNotice reason={readOnlyReason} />
      </>
    );
  }
  return (
    <>
      <TitleField item={item} autoFocus={shouldFocusTitle} />
      {item.imageItem ? (
        <ImageFields item={item} image={item.imageItem.image} pickImage={pickImage} />
      ) : (
        <DescriptionField item={item} />
      )}
      {item.videoItem && <ReadOnlyNotice reason="video" />}
    </>
  );
}
