import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';

import type { PickedPhoto, ViewfinderHandle } from '@adapters/photos';

import { ErrorText } from '../panel/ErrorText';
import { OverlaySheet } from '../panel/OverlaySheet';
import { FakeViewfinder } from './FakeViewfinder';

interface FakeCameraSheetProps {
  onClose(photo: PickedPhoto | null): void;
}

export function FakeCameraSheet({ onClose }: FakeCameraSheetProps): ReactElement {
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  return (
    <OverlaySheet title='Camera' onClose={() => onClose(null)}>
      <View style={styles.content}>
        <FakeViewfinder
          ref={viewfinder}
          style={styles.viewfinder}
          onReady={() => setIsReady(true)}
          onError={setError}
        />
        <ErrorText error={error} />
        <Button
          mode='contained'
          disabled={!isReady}
          onPress={() => void viewfinder.current?.takePhoto().then(onClose)}
        >
          Take photo
        </Button>
      </View>
    </OverlaySheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: 16, padding: 16 },
  viewfinder: { flexShrink: 1, height: 477, borderRadius: 16, overflow: 'hidden' },
});
