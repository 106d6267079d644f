import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  pressButton,
  pressByRole,
  renderAppAs,
  runInApp,
} from '../../support/app';
import { createTestItem } from '../../support/domain';

function renderMatrix(role: 'staff' | 'manager' = 'staff') {
  const backend = createTestBackend();
  const siteId = DEMO_SITE_ID;
  backend.server.database.writeRows({
    items: [
      createTestItem({ siteId, name: 'Aioli', allergens: ['eggs', 'mustard'] }),
      createTestItem({ siteId, name: 'Butter', allergens: ['milk'] }),
      createTestItem({ siteId, name: 'Rice', allergens: [] }),
      createTestItem({ siteId, name: 'Old soup', archived: true }),
    ],
  });
  return renderAppAs(role, { backend, initialUrl: '/allergen-matrix' });
}

async function avoidAllergens(...names: string[]) {
  await pressButton('Check for a guest');
  for (const name of names) await pressByRole('checkbox', name);
  await pressButton(/^Show/);
}

function listShownItemNames() {
  return screen.getAllByText(/^(Aioli|Butter|Rice|Old soup)$/).map(({ props }) => props.children);
}

test('lists the active items', async () => {
  await renderMatrix();
  expect(listShownItemNames()).toEqual(['Aioli', 'Butter', 'Rice']);
});

test('keeps the items that list none of the chosen allergens, offline', async () => {
  const app = await renderMatrix();
  await runInApp(() => app.services.network.setCondition('offline'));
  await avoidAllergens('Milk', 'Mustard');
  expect(listShownItemNames()).toEqual(['Rice']);
});

test('says that cross-contact is not covered', async () => {
  await renderMatrix();
  await avoidAllergens('Milk');
  expect(screen.getByText(/^Cross-contact is not covered/)).toBeOnTheScreen();
});

test('answers a search for an item that has a chosen allergen', async () => {
  await renderMatrix();
  await avoidAllergens('Milk');
  await fillField('Search the catalog', 'butter');
  expect(screen.getByRole('heading', { name: 'Contains milk' })).toBeOnTheScreen();
});

test('requests the PDF for a manager', async () => {
  const app = await renderMatrix('manager');
  await pressButton('Export PDF');
  expect(app.services.network.calledRoutes).toContain('exportAllergenMatrix');
});

test('hides the PDF from staff without the exportReports permission', async () => {
  await renderMatrix();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});
