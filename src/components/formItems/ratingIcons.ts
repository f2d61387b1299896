import type { RatingQuestion } from '../../domain/forms/types';
import type { IconName } from '../Icon';

const ICON_BY_TYPE = { STAR: 'star', HEART: 'heart', THUMB_UP: 'thumbs-up' } as const;

export function getRatingIcon(iconType: RatingQuestion['iconType'], isFilled: boolean): IconName {
  // Google can add icon types.
  const icon = ICON_BY_TYPE[iconType] ?? ICON_BY_TYPE.STAR;
  return isFilled ? icon : `${icon}-outline`;
}
