import type { ReactElement } from 'react';

import { FormHeader } from '../../components/FormHeader';
import { Screen } from '../../components/Screen';

export function BuilderScreen(): ReactElement {
  return (
    <Screen>
      <FormHeader />
    </Screen>
  );
}
