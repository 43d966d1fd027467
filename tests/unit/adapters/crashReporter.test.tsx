import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@adapters/device/crashReporter';
import { AppError } from '@domain/AppError';

const NOTE = 'pull at 54 degrees and rest';
const LABEL = 'Blistered';
const PHOTO_PATH = 'file:///var/mobile/kitchens/7f3a/margherita-4.jpg';
const EMAIL = 'cook@example.com';

let sentryServer;
let envelopes: string[];

async function sendReport(report: (reporter) => void) {
  const dsn = `http://key@127.0.0.1:${sentryServer.address().port}/1`;
  report(createCrashReporter(dsn, '1.2.3'));
  await Sentry.flush();
  return envelopes.join('\n');
}

function parseEvent(envelope: string) {
  return JSON.parse(envelope.split('\n')[2]);
}

beforeAll(() => {
  // In development, Sentry asks Metro to symbolicate each event.
  globalThis.__DEV__ = false;
});

beforeEach(async () => {
  envelopes = [];
  sentryServer = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.end('{}');
  });
  await once(sentryServer.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  Sentry.setUser(null);
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
  sentryServer.close();
  sentryServer.closeAllConnections();
});

it('sends no note, label, photo path or email that an error holds', async () => {
  const error = new AppError('render_failed', `${NOTE}\n    at ${LABEL} (${PHOTO_PATH}:1:2)`, {
    cause: new Error(EMAIL),
  });
  Object.assign(error, { label: LABEL });

  const envelope = await sendReport(reporter => {
    Sentry.addBreadcrumb({ message: NOTE });
    reporter.captureError(error);
  });

  expect(parseEvent(envelope).exception.values).not.toHaveLength(0);
  for (const privateText of [NOTE, LABEL, 'margherita', EMAIL]) {
    expect(envelope).not.toContain(privateText);
  }
});

it('sends no text of a thrown value that is not an error', async () => {
  const envelope = await sendReport(reporter => reporter.captureError({ note: NOTE }));

  expect(parseEvent(envelope).level).toBe('error');
  expect(envelope).not.toContain(NOTE);
});

it('reports the error type, its code, its position in the bundle and the release', async () => {
  const error = new AppError('render_failed', NOTE);
  error.stack = `AppError: ${NOTE}\n    at drawPane (/var/Twinplate.app/main.jsbundle:1:4711)`;

  const event = parseEvent(await sendReport(reporter => reporter.captureError(error)));

  expect(event).toMatchObject({ release: 'twinplate@1.2.3', tags: { errorCode: 'render_failed' } });
  expect(event.exception.values[0]).toMatchObject({
    type: 'AppError',
    stacktrace: { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 4711 }] },
  });
});

it.each([
  ['install-1', { id: 'install-1' }],
  [null, undefined],
])('with the install id %p, reports the user %p', async (installId, expectedUser) => {
  const envelope = await sendReport(reporter => {
    reporter.setInstallId(installId);
    reporter.captureError(new Error(NOTE));
  });

  expect(parseEvent(envelope).user).toEqual(expectedUser);
});

it('starts no Sentry client without a DSN', () => {
  createCrashReporter(undefined, '1.2.3').captureError(new Error(NOTE));

  expect(Sentry.getClient()).toBeUndefined();
});

it('does not throw when Sentry drops the connection', async () => {
  sentryServer.on('connection', socket => socket.destroy());

  await expect(sendReport(reporter => reporter.captureError(new Error(NOTE)))).resolves.toBe('');
});
