import { CameraView, type CameraCapturedPicture } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { ViewfinderProps } from '../photos';
import { getCaptureRotationDegrees } from './captureRotation';
import { saveContextAsJpeg } from './imageEncoder';

const PROBE_SIZE = { maxWidth: 64, maxHeight: 64 };

/** Returns the URI of the capture as the viewfinder showed it. */
async function rotateToViewfinder(picture: CameraCapturedPicture): Promise<string> {
  // `picture.width` is the stored width on Android, and the displayed one on iOS.
  const probe = await Image.loadAsync(picture.uri, PROBE_SIZE);
  const isLandscape = probe.width > probe.height;
  probe.release();

  const exif = picture.exif as Record<string, unknown> | undefined;
  const degrees = getCaptureRotationDegrees(exif?.Orientation, isLandscape);
  if (degrees === 0) return picture.uri;
  const context = ImageManipulator.manipulate(picture.uri).rotate(degrees);
  return (await saveContextAsJpeg(context, 1)).uri;
}

export function CameraViewfinder({ ref, style, onReady, onError }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!camera.current) throw new Error('takePhoto was called after the camera unmounted');
      const picture = await camera.current.takePictureAsync({ exif: true });
      return { uri: await rotateToViewfinder(picture), exifDateTime: null };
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
