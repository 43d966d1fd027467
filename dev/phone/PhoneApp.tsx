import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { App } from '../../src/App';
import type { DevTools } from '../createDevTools';
import { DevPanel } from '../panel/DevPanel';
import { DevUiProvider } from '../panel/DevUiProvider';
import { OverlaySheet } from '../panel/OverlaySheet';

/** The panel opens from the development build's menu, so it covers nothing until then. */
export function PhoneApp({ tools }: { tools: DevTools }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Dev panel', callback: () => setIsPanelOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <>
      <App services={tools.services} />
      <Modal transparent visible={isPanelOpen} onRequestClose={closePanel}>
        <DevUiProvider>
          <OverlaySheet title='Dev panel' onClose={closePanel}>
            <DevPanel tools={tools} onSignIn={closePanel} />
          </OverlaySheet>
        </DevUiProvider>
      </Modal>
    </>
  );
}
