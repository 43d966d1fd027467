import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PickedPhoto {
  /** A temporary file in any format that the device decodes. */
  uri: string;
  /** The EXIF `DateTimeOriginal` value, `YYYY:MM:DD HH:MM:SS` in the camera's local time. */
  exifDateTime: string | null;
}

/** Each method resolves to null when there is no photo, as after a cancellation. */
export interface PhotoPicker {
  /** Opens the system camera. The camera permission must have been granted. */
  takePhoto(): Promise<PickedPhoto | null>;
  pickFromLibrary(): Promise<PickedPhoto | null>;
  /** Returns the photo of a pick during which Android killed the app. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
}

export interface EncodedImage {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEncoder {
  /**
   * Writes an upright JPEG without metadata. Rejects with the `AppError` code `photo_unreadable`
   * or `storage_full`.
   */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}

export interface PhotoLibrary {
  /** The `savePhotos` permission must have been granted. */
  savePhoto(uri: string): Promise<void>;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<PickedPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  style: StyleProp<ViewStyle>;
  onReady(): void;
  onError(error: Error): void;
}

/** A live 3:4 preview of the back camera. */
export type Viewfinder = ComponentType<ViewfinderProps>;
