import type { ComponentType } from 'react';

import type { CalendarDate } from '@domain/calendarDates';

import type { Unsubscribe } from './network';

/** `savePhotos` is add-only access to the photo library. */
export type Permission = 'camera' | 'microphone' | 'savePhotos';

export interface Permissions {
  /** Prompts if the system still allows it, and returns whether the permission is granted. */
  request(permission: Permission): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Links {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that open the running app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface DatePickerProps {
  isVisible: boolean;
  date: CalendarDate;
  maximumDate: CalendarDate;
  onConfirm(date: CalendarDate): void;
  onCancel(): void;
}

export type DatePicker = ComponentType<DatePickerProps>;

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleSignIn {
  /** Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
  /** Apple's own button, which App Review requires. */
  Button: ComponentType<{ isDark: boolean; onPress(): void }>;
}

export interface TrackingPrompt {
  /** Shows the system's prompt and returns whether tracking is allowed. */
  requestConsent(): Promise<boolean>;
  /** Reads the system's current answer without prompting. */
  isConsentGranted(): Promise<boolean>;
}

export interface CrashReporter {
  /** Never throws, and sends no message text. */
  captureError(error: unknown): void;
  /** With null, reports carry no stable id. */
  setInstallId(installId: string | null): void;
}
