import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { ViewfinderProps } from '../photos';

export function CameraViewfinder({ ref, style, onReady, onError }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) throw new Error('takePhoto was called after the camera unmounted');
      const { uri } = await camera.current.takePictureAsync();
      return { uri, exifDateTime: null };
    },
  }));

  // iOS crops the photo to the preview's bounds; Android takes its shape from `ratio`.
  return (
    <CameraView
      ref={camera}
      style={style}
      facing='back'
      ratio='4:3'
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
