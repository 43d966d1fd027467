import type { ReactElement } from 'react';

import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { Screen } from '@components/templates/Screen';

export function RemakeListScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
