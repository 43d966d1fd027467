import type { Page } from 'playwright-core';

const STABLE_FRAME_COUNT = 12;
/** A page with a running timer or animation never becomes stable. */
const TIMEOUT_MS = 5000;

/** Waits until the document has not changed for some frames and its images are decoded. */
export function waitForStablePage(page: Page) {
  return page.evaluate(
    async ([stableFrameCount, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let frameCount = 0;
      const observer = new MutationObserver(() => (frameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (frameCount++ < stableFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      const images = [...document.images].filter(
        image => image.loading !== 'lazy' || image.complete
      );
      await Promise.allSettled(images.map(image => image.decode()));
    },
    [STABLE_FRAME_COUNT, TIMEOUT_MS]
  );
}
