import { launchChromium } from '../../../dev/print-service/launchChromium';
import { startPrintService } from '../../../dev/print-service/startPrintService';
import { registerCleanup } from '../cleanups';
import { startTestServer } from '../startTestServer';
import { ensurePreviewIsServed } from './previewServer';

const FAKE_MICROPHONE_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
];

async function startEnvironment() {
  await ensurePreviewIsServed();
  const server = await startTestServer();
  const printService = await startPrintService();
  registerCleanup(() => printService.stop());
  const browser = await launchChromium(FAKE_MICROPHONE_ARGUMENTS);
  registerCleanup(() => browser.close());
  return { server, printService, browser, previewUrl: process.env.PREVIEW_URL };
}

let environment: ReturnType<typeof startEnvironment> | undefined;

/** One dev server, print service and browser for each test file, started on first use. */
export function getEnvironment() {
  return (environment ??= startEnvironment());
}
