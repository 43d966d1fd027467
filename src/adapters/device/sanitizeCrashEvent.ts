import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

import { getErrorCode } from './errorCodes';

const BUNDLE_FILENAME_PATTERN = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;
const IDENTIFIER_PATTERN = /^\w{1,64}$/;

function keepIfIdentifier(text: string | undefined): string | undefined {
  return text && IDENTIFIER_PATTERN.test(text) ? text : undefined;
}

/**
 * Sentry parses frames out of `error.stack`, which starts with the message, so a line of a note can
 * arrive as a function or file name. Positions suffice: the source map restores the names.
 */
function sanitizeFrame({ filename, lineno, colno, in_app }: StackFrame): StackFrame {
  const isInBundle = BUNDLE_FILENAME_PATTERN.test(filename ?? '');
  return isInBundle ? { filename, lineno, colno, in_app } : { filename: '[other]' };
}

function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: keepIfIdentifier(type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(sanitizeFrame) },
  };
}

/** Rebuilds `event` from an allowlist of fields, none of which can hold a cook's text. */
export function sanitizeCrashEvent(event: ErrorEvent, originalError: unknown): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    tags: { errorCode: keepIfIdentifier(getErrorCode(originalError)) },
    contexts: { os: event.contexts?.os },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
