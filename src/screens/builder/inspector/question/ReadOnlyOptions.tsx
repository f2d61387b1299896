import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemImage } from '../../../../components/formItems/ItemImage';
import { Text } from '../../../../components/Text';
import { getOptions } from '../../../../domain/forms/itemEdits/labels';
import type { Item } from '../../../../domain/forms/types';
import { FieldGroup } from '../fields/FieldGroup';
import { useBoxStyles } from '../fields/useBoxStyles';

const THUMBNAIL_SIZE = 96;

export function ReadOnlyOptions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { box, fill } = useBoxStyles();
  const options = item.questionGroupItem?.grid?.columns.options ?? getOptions(item);
  return (
    <FieldGroup heading={t('inspector.list.options.heading')}>
      {options.map(({ value, isOther, image }, index) => (
        <View key={index} style={box}>
          <Text color="textSecondary" style={fill}>
            {isOther ? t('common.other') : value}
          </Text>
          {image && <ItemImage image={image} thumbnailSize={THUMBNAIL_SIZE} />}
        </View>
      ))}
    </FieldGroup>
  );
}
