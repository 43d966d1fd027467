import type { Billing } from './billing';
import type { Network } from './network';
import type { Graphics, Printer, ShareSheet } from './output';
import type { ImageEncoder, PhotoLibrary, PhotoPicker, Viewfinder } from './photos';
import type { FileStore, KeyValueStore, SqlEngine } from './storage';
import type {
  AppleSignIn,
  CrashReporter,
  DatePicker,
  Haptics,
  Lifecycle,
  Links,
  Permissions,
  TrackingPrompt,
} from './system';

export interface Configuration {
  /** Without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  operatorName: string;
  contactEmail: string;
  /** ISO 3166-1 alpha-2; selects the paper size of PDFs. */
  regionCode: string | null;
}

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Adapters {
  configuration: Configuration;
  createId(): string;
  getCurrentTime(): Date;

  sqlEngine: SqlEngine;
  files: FileStore;
  secureStore: KeyValueStore;
  preferenceStore: KeyValueStore;
  network: Network;

  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  photoLibrary: PhotoLibrary;
  Viewfinder: Viewfinder;

  /** Resolves to the same object on every call. */
  loadGraphics(): Promise<Graphics>;
  printer: Printer;
  shareSheet: ShareSheet;

  billing: Billing;
  permissions: Permissions;
  links: Links;
  lifecycle: Lifecycle;
  haptics: Haptics;
  DatePicker: DatePicker;
  crashReporter: CrashReporter;
  /** Null where Sign in with Apple is unavailable. */
  appleSignIn: AppleSignIn | null;
  /** Null where the system has no tracking prompt; the app then shows its own dialog. */
  trackingPrompt: TrackingPrompt | null;
}
