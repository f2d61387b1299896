import type { ReactElement } from 'react';
import QrCodeSvg from 'react-native-qrcode-svg';

import { useColors } from '../../context/ThemeContext';

/** The standard's four modules, for the 33-module symbol of the shortest responder link. */
const QUIET_ZONE_RATIO = 4 / 33;

/** Dark on white in both themes, as scanners expect. `size` includes the quiet zone. */
export function QrCode({ url, size }: { url: string; size: number }): ReactElement {
  const { ink, paper } = useColors();
  return (
    <QrCodeSvg
      value={url}
      size={size}
      quietZone={size * QUIET_ZONE_RATIO}
      color={ink}
      backgroundColor={paper}
    />
  );
}
