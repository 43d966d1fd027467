import type { ReactElement } from 'react';

import { AccountSwitchDialog } from '@components/dialogs/AccountSwitchDialog';
import { SyncConflictDialog } from '@components/dialogs/SyncConflictDialog';
import { SyncNoticeDialog } from '@components/dialogs/SyncNoticeDialog';
import { TrackingConsentPrompt } from '@components/dialogs/TrackingConsentPrompt';
import { CoinRecovery } from '@components/organisms/coins/CoinRecovery';
import { CrashFallback } from '@components/templates/CrashFallback';
import { KitchenProvider } from '@components/templates/KitchenProvider';
import { useSession } from '@hooks/useSession';
import { useStartup } from '@hooks/useStartup';

import { NavigationHost } from './NavigationHost';
import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactElement | null {
  const startup = useStartup();
  const { kitchen } = useSession();

  if (startup.isPending) {
    return null;
  }
  if (startup.isError) {
    return <CrashFallback onRetry={() => void startup.refetch()} />;
  }
  if (!kitchen) {
    return (
      <NavigationHost>
        <StackNavigator isSignedIn={false} />
      </NavigationHost>
    );
  }
  return (
    <KitchenProvider key={kitchen.sessionToken} kitchen={kitchen}>
      <NavigationHost>
        <StackNavigator isSignedIn />
        <AccountSwitchDialog />
        <SyncConflictDialog />
        <SyncNoticeDialog />
        <TrackingConsentPrompt />
        <CoinRecovery />
      </NavigationHost>
    </KitchenProvider>
  );
}
