import type { Page } from 'playwright-core';

/** Each card of the Remakes shelf has one of these buttons. */
export const REMAKE_CARD_SELECTOR = '[aria-label^="Notes of"]';

/** Scrolls the Remakes shelf by `step` pixels a frame until the page contains `text`. */
export function scrollRemakeListTo(page: Page, text: string, step: number) {
  return page.waitForFunction(
    ({ selector, text, step }) => {
      let scroller = document.querySelector(selector);
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
        scroller = scroller.parentElement;
      }
      if (scroller?.textContent.includes(text)) return true;
      if (scroller) scroller.scrollTop += step;
      return false;
    },
    { selector: REMAKE_CARD_SELECTOR, text, step },
    { timeout: 90_000 }
  );
}
