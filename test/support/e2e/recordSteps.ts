import type { Page } from '@playwright/test';

const KEY_NAMES: Record<string, string> = { '-': 'Minus', '.': 'Decimal point' };

/** Presses the button in the topmost sheet or screen. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function typeTemperature(page: Page, text: string): Promise<void> {
  for (const character of text) await pressButton(page, KEY_NAMES[character] ?? character);
}

/** Moves the shared clock, and ticks the app as a return to the foreground does. */
export async function advanceMinutes(page: Page, minuteCount: number): Promise<void> {
  await page.evaluate((durationMs) => {
    const { clock, lifecycle } = window.lidmark.services;
    clock.advanceTime(durationMs);
    lifecycle.setForeground(true);
  }, minuteCount * 60_000);
}
