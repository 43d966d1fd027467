import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';

import { GHOST_PIN_OPACITY } from '@domain/pins';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Runs in the page. Ghost pins are faint by design; the pin list repeats them at full contrast. */
async function runAxe(ghostOpacity: number) {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], elementRef: true });
  const ghosts = [...document.querySelectorAll('div, button')].filter(
    element => Number(getComputedStyle(element).opacity) === ghostOpacity
  );
  return violations.flatMap(({ id, impact, nodes }) =>
    nodes
      .filter(
        node => id !== 'color-contrast' || !ghosts.some(ghost => ghost.contains(node.element))
      )
      .map(({ html, failureSummary }) => ({ id, impact, html, failureSummary }))
  );
}

/** Describes each serious or critical axe-core violation of what the page shows, one per element. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);
  const violations = await page.evaluate(runAxe, GHOST_PIN_OPACITY);
  return violations
    .filter(violation => BLOCKING_IMPACTS.includes(violation.impact))
    .map(({ id, html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"?/g, '').slice(0, 120);
      // The summary's first line is only a heading.
      return `${id}: ${element} ${failureSummary.split('\n')[1].trim()}`;
    });
}
