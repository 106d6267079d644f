import type { Page } from '@playwright/test';
import { captureScreen, expect, test } from '../support/e2e';

const REPORT_CHARTS = [
  ['Safety', 'Pass rate by day'],
  ['Waste', 'Waste by item and reason'],
  ['Labels', 'Labels by day'],
  ['Purchases', 'Spend by month'],
] as const;

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView({ block: 'start' });
    window.scrollTo(0, 0);
  });
}

test('reports @main', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/reports' });
  for (const [tabName, chartTitle] of REPORT_CHARTS) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('heading', { name: chartTitle })).toBeVisible();
    await captureScreen(page, `reports-${tabName.toLowerCase()}`);
    await scrollToHeading(page, tabName === 'Waste' ? 'Preview' : chartTitle);
    await captureScreen(page, `reports-${tabName.toLowerCase()}-preview`);
  }
});

test('reports with several sites and chosen dates', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/reports' });
  await page.getByRole('tab', { name: 'Purchases' }).click();
  await page.getByRole('radio', { name: '12 months' }).click();
  await expect(page.getByRole('img', { name: /^Spend by month/ })).toBeVisible();
  await captureScreen(page, 'reports-year');
  await page.getByRole('radio', { name: 'Dates' }).click();
  await captureScreen(page, 'reports-dates');
});

test('reports without data', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/reports', isEmpty: true });
  await expect(page.getByText('No safety records in this range')).toBeVisible();
  await captureScreen(page, 'reports-empty');
});

for (const [condition, name, text] of [
  ['offline', 'reports-offline', 'Reports need a connection'],
  ['failing', 'reports-error', 'That didn’t load'],
] as const) {
  test(`reports on a network that is ${condition}`, async ({ page, openApp }) => {
    await openApp({ role: 'manager', path: '/reports' });
    await page.evaluate((value) => window.lidmark.services.network.setCondition(value), condition);
    await page.getByRole('tab', { name: 'Waste' }).click();
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await captureScreen(page, name);
  });
}

test('reports while loading', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/reports' });
  await page.evaluate(() => window.lidmark.services.network.setCondition('stalled'));
  await page.getByRole('tab', { name: 'Waste' }).click();
  await captureScreen(page, 'reports-loading');
});

test('reports with an unsynced change', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/print' });
  await page.evaluate(() => {
    const { api } = window.lidmark.services;
    const callRoute = api.callRoute.bind(api);
    api.callRoute = (name, input, accessToken) =>
      name === 'pushMutations' ? new Promise(() => undefined) : callRoute(name, input, accessToken);
  });
  await page
    .getByRole('button', { name: /^Print .+/ })
    .first()
    .click();
  await page.getByRole('tab', { name: /More/ }).click();
  await page.getByRole('button', { name: /^Reports/ }).click();
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await expect(page.getByRole('button', { name: 'Export anyway' })).toBeVisible();
  await captureScreen(page, 'reports-unsynced');
});

test('reports for staff', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/reports' });
  await expect(page.getByText('You don’t have access to this')).toBeVisible();
  await captureScreen(page, 'reports-not-allowed');
});
