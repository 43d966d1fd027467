import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from 'react-native-paper';

import { OverlaySheet } from '../panel/OverlaySheet';
import type { OutputFile } from './createFakeSystemUi';

interface FakeShareSheetProps {
  file: OutputFile;
  onClose(): void;
}

function downloadFile(file: OutputFile): void {
  const anchor = document.createElement('a');
  anchor.href = file.uri;
  anchor.download = file.name;
  anchor.click();
}

export function FakeShareSheet({ file, onClose }: FakeShareSheetProps): ReactElement {
  return (
    <OverlaySheet title={file.title} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.preview}>
          {file.mimeType === 'application/pdf' ? (
            <iframe
              title={file.name}
              src={`${file.uri}#toolbar=0&view=FitH`}
              style={{ flex: 1, border: 0 }}
            />
          ) : (
            <Image
              source={file.uri}
              accessibilityLabel={file.name}
              contentFit='contain'
              style={styles.image}
            />
          )}
        </View>
        <Text variant='bodyMedium' style={styles.name}>
          {file.name}
        </Text>
        <Button mode='contained' onPress={() => downloadFile(file)}>
          Download
        </Button>
      </View>
    </OverlaySheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: 12, padding: 16 },
  preview: { flexShrink: 1, height: 480, borderRadius: 12, overflow: 'hidden' },
  image: { flex: 1 },
  name: { textAlign: 'center' },
});
