import type { ReactElement } from 'react';

import type { ItemType } from '../domain/forms/itemTypes';
import { IconTile, type IconTileProps } from './IconTile';

const TILE_BY_ITEM_TYPE: Record<ItemType, Pick<IconTileProps, 'icon' | 'tone'>> = {
  radio: { icon: 'radio-button-on', tone: 'primary' },
  checkbox: { icon: 'checkbox', tone: 'primary' },
  dropdown: { icon: 'chevron-down-circle', tone: 'primary' },
  shortText: { icon: 'text', tone: 'teal' },
  paragraph: { icon: 'reorder-four', tone: 'teal' },
  radioGrid: { icon: 'grid', tone: 'primary' },
  checkboxGrid: { icon: 'apps', tone: 'primary' },
  scale: { icon: 'options', tone: 'violet' },
  rating: { icon: 'star', tone: 'warning' },
  date: { icon: 'calendar', tone: 'success' },
  time: { icon: 'time', tone: 'success' },
  image: { icon: 'image', tone: 'neutral' },
  section: { icon: 'layers', tone: 'neutral' },
  text: { icon: 'reader', tone: 'neutral' },
  video: { icon: 'videocam', tone: 'danger' },
  fileUpload: { icon: 'cloud-upload', tone: 'teal' },
  unsupported: { icon: 'help-circle', tone: 'neutral' },
};

interface ItemTypeIconProps {
  itemType: ItemType;
  size?: IconTileProps['size'];
}

export function ItemTypeIcon({ itemType, size }: ItemTypeIconProps): ReactElement {
  return <IconTile {...TILE_BY_ITEM_TYPE[itemType]} size={size} />;
}
