import type { ReactElement } from 'react';

import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { Screen } from '@components/templates/Screen';

export function RemakeFormScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
