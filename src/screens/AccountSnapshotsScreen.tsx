import type { ReactElement } from 'react';

import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { Screen } from '@components/templates/Screen';

export function AccountSnapshotsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
    </Screen>
  );
}
