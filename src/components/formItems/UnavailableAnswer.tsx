import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemType } from '../../domain/forms/itemTypes';
import type { Item } from '../../domain/forms/types';
import { PlaceholderField } from './PlaceholderField';

/** Replaces a control that only Google Forms has. Renders nothing for any other item. */
export function UnavailableAnswer({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  switch (getItemType(item)) {
    case 'fileUpload':
      return <PlaceholderField icon="attach" label={t('builder.placeholder.fileUpload')} />;
    case 'unsupported':
      return <PlaceholderField icon="open-outline" label={t('builder.placeholder.unsupported')} />;
    default:
      return null;
  }
}
