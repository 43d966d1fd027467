import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OverlaySheet } from '../panel/OverlaySheet';
import { PermissionSwitches } from '../panel/PermissionSwitches';
import { FakeCameraSheet } from '../stand-ins/FakeCameraSheet';
import { FakeShareSheet } from '../stand-ins/FakeShareSheet';
import type { PreviewTools } from './createPreviewTools';

export function SystemSheets({ tools }: { tools: PreviewTools }): ReactElement | null {
  const sheet = useStore(tools.systemUi.store, state => state.sheet);
  if (!sheet) return null;

  switch (sheet.kind) {
    case 'share':
      return <FakeShareSheet file={sheet.file} onClose={() => sheet.close()} />;
    case 'camera':
      return <FakeCameraSheet onClose={sheet.close} />;
    case 'settings':
      return (
        <OverlaySheet title='System settings' onClose={() => sheet.close()}>
          <View style={styles.settings}>
            <PermissionSwitches switches={tools.switches} />
          </View>
        </OverlaySheet>
      );
  }
}

const styles = StyleSheet.create({
  settings: { gap: 12, padding: 16 },
});
