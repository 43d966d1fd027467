import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { PanelSection } from '../panel/PanelSection';
import type { FakeSystemUi } from '../stand-ins/createFakeSystemUi';

export function SavedPhotosSection({ systemUi }: { systemUi: FakeSystemUi }): ReactElement {
  const savedPhotos = useStore(systemUi.store, state => state.savedPhotos);
  return (
    <PanelSection title='Photo library'>
      {savedPhotos.length === 0 && (
        <Text variant='bodyMedium'>Photos that the app saves appear here.</Text>
      )}
      <View style={styles.photos}>
        {savedPhotos.map(photo => (
          <Pressable key={photo.uri} role='button' onPress={() => void systemUi.showFile(photo)}>
            <Image source={photo.uri} accessibilityLabel={photo.name} style={styles.photo} />
          </Pressable>
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  photo: { width: 72, height: 96, borderRadius: 8 },
});
