import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { DevPanel } from '../panel/DevPanel';
import { DevUiProvider } from '../panel/DevUiProvider';
import { OverlaySheet } from '../panel/OverlaySheet';
import type { PreviewTools } from './createPreviewTools';
import { DevBar } from './DevBar';
import { previewSettings } from './previewSettings';
import { SavedPhotosSection } from './SavedPhotosSection';
import { SystemSheets } from './SystemSheets';

export function PreviewApp({ tools }: { tools: PreviewTools }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);
  // Inside the wide layout's frame, the panel is already beside the app.
  const isDevBarVisible = previewSettings.isDevBarVisible && window.parent === window;

  return (
    <View style={styles.root}>
      <View style={styles.root}>
        <App services={tools.services} />
      </View>
      <DevUiProvider>
        {isDevBarVisible && <DevBar tools={tools} onOpenPanel={() => setIsPanelOpen(true)} />}
        {isPanelOpen && (
          <OverlaySheet title='Dev panel' onClose={closePanel}>
            <DevPanel tools={tools} onSignIn={closePanel}>
              <SavedPhotosSection systemUi={tools.systemUi} />
            </DevPanel>
          </OverlaySheet>
        )}
        <SystemSheets tools={tools} />
      </DevUiProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
