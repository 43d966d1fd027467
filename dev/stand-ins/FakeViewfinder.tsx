import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderProps } from '@adapters/photos';

import cameraScene from '../sample-photos/margherita-4.jpg';

/** Shows a sample photo in place of the camera's picture, and returns it as the photo taken. */
export function FakeViewfinder({ ref, style, onReady, onError }: ViewfinderProps): ReactElement {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: Asset.fromModule(cameraScene).uri, exifDateTime: null }),
  }));
  return (
    <View aria-hidden style={style}>
      <Image
        source={cameraScene}
        style={StyleSheet.absoluteFill}
        onLoad={onReady}
        onError={event => onError(new Error(event.error))}
      />
    </View>
  );
}
