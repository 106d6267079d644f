import type { Page } from '@playwright/test';
import { sizes } from '../../../src/theme/layout';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join();

/** Describes each visible control that is narrower or lower than `sizes.touchTarget`. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator('#root')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          if (Math.round(Math.min(width, height)) >= minSize) return [];
          const name = control.getAttribute('aria-label') ?? control.textContent;
          return `${name}: ${Math.round(width)} × ${Math.round(height)}`;
        }),
      sizes.touchTarget,
    );
}
