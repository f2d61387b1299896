import type { ReactElement } from 'react';

import { Text } from '../../../../components/Text';

export function Hint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}
