import type { Page } from '@playwright/test';
import { DEMO_SITE_ID } from '../../dev/demo/logins';
import { captureScreen, expect, test } from '../support/e2e';
import { advanceMinutes, pressButton, typeTemperature } from '../support/e2e/recordSteps';

async function pickDate(page: Page, date: string): Promise<void> {
  await pressButton(page, /choose a day/);
  await page.getByLabel('Picker date').fill(date);
  await pressButton(page, 'Confirm picker');
}

test('logging a failed check @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/records' });
  await captureScreen(page, 'records-today');
  await pressButton(page, /Walk-in fridge.*Overdue/);
  await captureScreen(page, 'records-keypad-blank');
  await typeTemperature(page, '8');
  await captureScreen(page, 'records-keypad-fail');
  await pressButton(page, 'Next: add a note');
  await page.getByRole('checkbox', { name: 'Moved the food' }).click();
  await captureScreen(page, 'records-fail-note');
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'records-camera');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'records-photo-added');
  await pressButton(page, 'Save record');
  await pressButton(page, /Walk-in fridge.*Fail/);
  await captureScreen(page, 'records-detail');
  await page.getByRole('img', { name: /Chart of/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'records-detail-photo');
});

test('a round from Home @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff' });
  await advanceMinutes(page, 50);
  await page.getByRole('button', { name: 'Log Walk-in fridge' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'records-home-overdue');
  await pressButton(page, 'Log Walk-in fridge');
  await typeTemperature(page, '3.5');
  await pressButton(page, 'Save record');
  await captureScreen(page, 'records-next-check');
});

test('new records', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/records', cameraPermission: 'denied' });
  await pressButton(page, 'New record');
  await captureScreen(page, 'records-new');
  await page.getByRole('radio', { name: 'Freezer 1' }).click();
  await pressButton(page, 'Save record');
  await captureScreen(page, 'records-keypad-invalid');
  await typeTemperature(page, '-19.5');
  await captureScreen(page, 'records-keypad-pass');
  await pressButton(page, 'Save record');
  await page.getByRole('tab', { name: 'Cleaning' }).click();
  await captureScreen(page, 'records-cleaning');
  await page.getByRole('tab', { name: 'Deliveries' }).click();
  await captureScreen(page, 'records-deliveries');
  await pressButton(page, 'New record');
  await page.getByLabel('Supplier or goods').fill('Fish delivery');
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await pressButton(page, 'Save record');
  await captureScreen(page, 'records-delivery-note-required');
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'records-camera-denied');
});

test('earlier days and corrections', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/records' });
  await pickDate(page, '2027-02-04');
  await captureScreen(page, 'records-earlier-day');
  await pressButton(page, /Corrected/);
  await captureScreen(page, 'records-detail-corrected');
  await pressButton(page, 'Correct this record');
  await captureScreen(page, 'records-correction');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pickDate(page, '2027-01-24');
  await captureScreen(page, 'records-closed-day');
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  await pickDate(page, '2026-06-01');
  await expect(page.getByText('Older records need a connection')).toBeVisible();
  await captureScreen(page, 'records-old-day-offline');
});

test('charts @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/records/charts' });
  await captureScreen(page, 'records-charts');
});

test('schedules @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/records/schedules' });
  await captureScreen(page, 'schedules');
  await pressButton(page, 'Add a check');
  await captureScreen(page, 'schedule-new');
  await pressButton(page, /Highest/);
  await captureScreen(page, 'schedule-limit');
});

test('schedule editing and site rules', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/records/schedules' });
  await pressButton(page, /Walk-in fridge/);
  await page.getByRole('button', { name: 'Stop this check' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-edit');
  await pressButton(page, 'Stop this check');
  await captureScreen(page, 'schedule-stop');
  await pressButton(page, 'Stop check');
  await pressButton(page, /Walk-in fridge/);
  await captureScreen(page, 'schedule-stopped');
  await pressButton(page, 'Back');
  await pressButton(page, /Cooling rule/);
  await captureScreen(page, 'schedules-cooling-rule');
  await pressButton(page, 'Close');
  await pressButton(page, /Closed days/);
  await pressButton(page, 'Add closed days');
  await captureScreen(page, 'schedules-closed-days');
});

test('a record that does not exist', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/records/unknown', isEmpty: true });
  await expect(page.getByText('Record not found')).toBeVisible();
  await captureScreen(page, 'records-not-found');
});

test('empty states', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/records', isEmpty: true });
  await captureScreen(page, 'records-empty');
  await pressButton(page, 'Temperature charts');
  await captureScreen(page, 'records-charts-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Schedules');
  await captureScreen(page, 'schedules-empty');
});

test('a site that uses °F', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: `/organization/sites/${DEMO_SITE_ID}` });
  await page.getByRole('radio', { name: 'Fahrenheit °F' }).click();
  await pressButton(page, 'Save changes');
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /^Records/);
  await captureScreen(page, 'records-fahrenheit');
  await pressButton(page, 'Temperature charts');
  await page.getByRole('img', { name: /Chart of Hot holding/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'records-charts-fahrenheit');
});
