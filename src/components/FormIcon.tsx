import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from './IconTile';

interface FormIconProps {
  isQuiz: boolean;
  size?: IconTileProps['size'];
}

export function FormIcon({ isQuiz, size }: FormIconProps): ReactElement {
  return isQuiz ? (
    <IconTile icon="school" tone="violet" size={size} />
  ) : (
    <IconTile icon="document-text" tone="primary" size={size} />
  );
}
