import { DAY_MS, type Role } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_ORGANIZATION_ID } from '../../../dev/demo/logins';
import type { CameraPermission } from '../../../src/services/device/interfaces';
import {
  createTestBackend,
  fillField,
  openUrl,
  pressButton,
  renderAppAs,
  runInApp,
  type TestBackend,
} from '../../support/app';
import { scanLabel, seedBatch } from '../../support/app/batches';
import { DEMO_TIME } from '../../support/demoTime';

let backend: TestBackend;
beforeEach(() => {
  backend = createTestBackend();
});

function openScan(role: Role = 'staff', permission: CameraPermission = 'granted') {
  return renderAppAs(role, {
    backend,
    initialUrl: '/scan',
    prepareDevice: ({ camera }) => {
      camera.permission = permission;
    },
  });
}

function seedBatchAtSecondSite() {
  const site = backend.server.addSite({ orgId: DEMO_ORGANIZATION_ID, name: 'Market Lane' });
  return seedBatch(backend, {}, { siteId: site.id });
}

describe('camera', () => {
  test('starts after the user allows it', async () => {
    const app = await openScan('staff', 'undetermined');
    await pressButton('Turn on camera');
    expect(app.services.camera.isScannerMounted).toBe(true);
  });

  test('starts on return from the system settings', async () => {
    const { services } = await openScan('staff', 'denied');
    await pressButton('Open settings');
    services.camera.permission = 'granted';
    await runInApp(() => services.lifecycle.setForeground(true));
    expect(services.systemSettings.openCount).toBe(1);
    expect(services.camera.isScannerMounted).toBe(true);
  });

  test('turns the torch on', async () => {
    const app = await openScan();
    await pressButton('Turn torch on');
    expect(app.services.camera.isTorchOn).toBe(true);
  });

  test('stops when the tab loses focus', async () => {
    const app = await openScan();
    await openUrl('/allergen-warnings');
    expect(app.services.camera.isScannerMounted).toBe(false);
  });
});

describe('label lookup', () => {
  test('opens one screen for a code that is reported many times', async () => {
    const { labelCode } = seedBatch(backend);
    const app = await openScan();
    await runInApp(() => [1, 2, 3].forEach(() => app.services.camera.scanCode(labelCode)));
    await pressButton('Back');
    expect(app.getPathname()).toBe('/scan');
    expect(app.services.haptics.playedFeedback).toEqual(['selection']);
  });

  test.each(['ZZZZZZZZZZ', 'https://example.test/menu'])('reports %s once', async (text) => {
    const app = await openScan();
    await scanLabel(app, text);
    await scanLabel(app, text);
    expect(screen.getByText('Label not recognised')).toBeOnTheScreen();
    expect(app.services.haptics.playedFeedback).toEqual(['error']);
  });

  test('says offline that a code outside the replica could not be checked', async () => {
    const app = await openScan();
    await runInApp(() => app.services.network.setCondition('offline'));
    await scanLabel(app, 'ZZZZZZZZZZ');
    expect(screen.getByText('This label couldn’t be checked')).toBeOnTheScreen();
    expect(screen.queryByText('Label not recognised')).toBeNull();
  });

  test('reads a batch that is older than the replica from the server', async () => {
    const closedAt = DEMO_TIME - 30 * DAY_MS;
    const closure = { closedAt, closedBy: DEMO_LOGINS.staff.id, status: 'used' } as const;
    const batch = seedBatch(backend, { ...closure, preparedAt: closedAt, remaining: 0 });
    const app = await openScan();
    await scanLabel(app, batch.labelCode);
    expect(app.runtime.replica.getState().rows.batches.size).toBe(0);
    expect(await screen.findByText('Used up')).toBeOnTheScreen();
  });

  test('offers the actions of a batch that another phone printed since the last pull', async () => {
    const app = await openScan();
    await scanLabel(app, seedBatch(backend).labelCode);
    expect(await screen.findByRole('button', { name: 'Mark used' })).toBeOnTheScreen();
  });

  test('offers to switch to the site of a batch', async () => {
    const batch = seedBatchAtSecondSite();
    const app = await openScan('admin');
    await scanLabel(app, batch.labelCode);
    await pressButton('Switch to Market Lane');
    expect(app.runtime.replica.getState().site?.id).toBe(batch.siteId);
  });

  test('does not recognise a label of a site that the user cannot access', async () => {
    const batch = seedBatchAtSecondSite();
    await scanLabel(await openScan('staff'), batch.labelCode);
    expect(screen.getByText('Label not recognised')).toBeOnTheScreen();
  });

  test('opens the winner for a label that lost a reprint race', async () => {
    const winner = seedBatch(backend);
    const state = { status: 'replaced', discardReason: null, replacedById: winner.id } as const;
    const loser = seedBatch(backend, {
      inheritedState: { ...state, userId: winner.createdBy, at: winner.createdAt },
    });
    const app = await openScan();
    await scanLabel(app, loser.labelCode);
    expect(app.getPathname()).toBe(`/batch/${winner.id}`);
  });

  test('explains a typed code that is too short', async () => {
    await openScan();
    await pressButton('Enter code by hand');
    await fillField('Label code', '7K2MQ');
    await pressButton('Find batch');
    expect(screen.getByText(/^Enter the 10 letters and numbers/)).toBeOnTheScreen();
  });
});
