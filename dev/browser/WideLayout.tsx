import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_ASSETS, FONT_FAMILIES } from '@styles/fonts';
import { DARK_THEME } from '@styles/theme';

import { DevPanel } from '../panel/DevPanel';
import { DevUiProvider } from '../panel/DevUiProvider';
import type { PreviewTools } from './createPreviewTools';
import { SavedPhotosSection } from './SavedPhotosSection';

/** The framed app dispatches this on its parent window, with its `PreviewTools` as the detail. */
export const TOOLS_READY_EVENT = 'previewtoolsready';

/** The app runs in a frame, so that its window has a phone's size for every layout calculation. */
export function WideLayout({ appUrl }: { appUrl: string }): ReactElement {
  const [tools, setTools] = useState<PreviewTools | null>(null);
  useFonts({
    [FONT_FAMILIES.body]: FONT_ASSETS.body,
    [FONT_FAMILIES.bodyBold]: FONT_ASSETS.bodyBold,
  });

  useEffect(() => {
    const receiveTools = (event: Event): void =>
      setTools((event as CustomEvent<PreviewTools>).detail);
    window.addEventListener(TOOLS_READY_EVENT, receiveTools);
    return () => window.removeEventListener(TOOLS_READY_EVENT, receiveTools);
  }, []);

  return (
    <View style={styles.root}>
      <View style={styles.phone}>
        <iframe title='Twinplate' src={appUrl} style={{ flex: 1, border: 0 }} />
      </View>
      <View style={styles.panel}>
        {tools && (
          <DevUiProvider>
            <DevPanel tools={tools}>
              <SavedPhotosSection systemUi={tools.systemUi} />
            </DevPanel>
          </DevUiProvider>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#D9D4C7',
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: 'white',
    boxShadow: '0 12px 40px rgba(33, 29, 24, 0.25)',
  },
  panel: {
    width: 380,
    height: '100%',
    maxHeight: 844,
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: DARK_THEME.colors.background,
  },
});
