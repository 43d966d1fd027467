import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { DevTools } from '../createDevTools';
import { ActionButton } from './ActionButton';
import { DeviceSection } from './DeviceSection';
import { FaultSection } from './FaultSection';
import { MailSection } from './MailSection';
import { StoreSection } from './StoreSection';

interface DevPanelProps {
  tools: DevTools;
  /** Called after a sign-in, so that a panel that covers the app can close. */
  onSignIn?(): void;
  /** Sections that only one platform has. */
  children?: ReactNode;
}

export function DevPanel({ tools, onSignIn, children }: DevPanelProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ActionButton
        label='Open sample kitchen'
        mode='contained'
        onPress={() => tools.openSampleKitchen().then(onSignIn)}
      />
      <MailSection tools={tools} onLinkOpened={onSignIn} />
      <DeviceSection switches={tools.switches} />
      <FaultSection devServer={tools.devServer} />
      <StoreSection tools={tools} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
});
