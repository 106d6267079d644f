import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { findSmallTargets } from './findSmallTargets';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

/** These rules concern web documents and keyboards, and have no counterpart on a phone. */
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'];

/**
 * Writes `screenshots/<viewport>/<name>.png`. Fails the test on serious axe-core findings and on
 * touch targets below the minimum size.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const viewportName = test.info().project.name.replace('screenshots-', '');
  await waitUntilLayoutIsStable(page);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, viewportName, `${name}.png`) });
  expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `Touch targets of ${name}`).toEqual([]);
}

/** Waits for fonts, and until no element has moved for 10 frames. A spinner ends it after 120. */
async function waitUntilLayoutIsStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let previousLayout = '';
    let stableFrameCount = 0;
    for (let frameIndex = 0; frameIndex < 120 && stableFrameCount < 10; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      const layout = Array.from(document.querySelectorAll('div'), (element) => {
        const { x, y } = element.getBoundingClientRect();
        return `${Math.round(x)},${Math.round(y)}`;
      }).join();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const rules = Object.fromEntries(WEB_ONLY_RULES.map((id) => [id, { enabled: false }]));
  const violations = await page.evaluate(
    async (options) => {
      const results = await (window as unknown as { axe: typeof axe }).axe.run(options);
      return results.violations;
    },
    { rules, resultTypes: ['violations'] } satisfies axe.RunOptions,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
