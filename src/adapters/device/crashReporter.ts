import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import type { CrashReporter } from '../system';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** Without a `dsn`, Sentry is never initialized and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined, appVersion: string): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `twinplate@${appVersion}`,
      // Native reports bypass `beforeSend`, and carry an installation id without consent.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeBreadcrumb: () => null,
      initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
      beforeSend: (event, hint) => sanitizeCrashEvent(event, hint.originalException),
    });
  }
  return {
    captureError: error => void Sentry.captureException(error),
    setInstallId: installId => Sentry.setUser(installId ? { id: installId } : null),
  };
}
