import type { Page } from '@playwright/test';

export async function enterPin(page: Page, pin: string): Promise<void> {
  const keypad = page.getByRole('group', { name: 'Keypad' });
  for (const digit of pin) await keypad.getByRole('button', { name: digit }).click();
}
