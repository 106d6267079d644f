import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  pressButton,
  pressByRole,
  renderAppAs,
} from '../support/app';
import { createTestBatch, createTestItem } from '../support/domain';

async function addLowStockToNewList() {
  const backend = createTestBackend();
  const item = createTestItem({
    siteId: DEMO_SITE_ID,
    name: 'Butter',
    unit: 'kg',
    lowStockThreshold: 2,
  });
  const batch = createTestBatch(item, {
    quantity: 1,
    preparedAt: backend.clock.getCurrentTime(),
    createdBy: DEMO_LOGINS.staff.id,
  });
  backend.server.database.writeRows({ items: [item], batches: [batch] });
  await renderAppAs('staff', { backend, initialUrl: '/shopping' });
  await pressButton('New list');
  await fillField('Title', 'Friday market');
  await pressButton('Create list');
  await pressButton('Add low stock');
}

test('adds an item with 1 kg against a 2 kg threshold to the list', async () => {
  await addLowStockToNewList();

  expect(screen.getByRole('checkbox', { name: /Butter/ })).toHaveTextContent(/1 kg/);
});

test('moves the list to History when every line is ticked', async () => {
  await addLowStockToNewList();

  await pressByRole('checkbox', /Butter/);
  await pressButton('Back');
  await pressByRole('tab', 'History');

  expect(screen.getByRole('button', { name: /Friday market/ })).toHaveTextContent(/1 item/);
});
