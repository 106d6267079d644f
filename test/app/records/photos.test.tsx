import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { NetworkError } from '../../../src/services/api/Api';
import {
  advanceTimers,
  pressButton,
  renderAppAs,
  restartApp,
  runInApp,
  type TestApp,
} from '../../support/app';
import {
  createScheduledBackend,
  readServerRecords,
  typeTemperature,
} from '../../support/app/recordSteps';

const MAX_RETRY_DELAY_MS = 60_000;

async function openPhotoStep(): Promise<TestApp> {
  const app = await renderAppAs('staff', {
    backend: createScheduledBackend({}),
    initialUrl: '/records',
  });
  await pressButton(/Walk-in fridge/);
  await typeTemperature('3');
  await pressButton('Add a note or photo');
  return app;
}

async function saveWithPhoto(): Promise<void> {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await pressButton('Save record');
}

/** Sends the next upload to `uploadPhoto` instead of the server. */
function interceptNextUpload({ services: { api } }: TestApp, uploadPhoto: () => Promise<never>) {
  const { callRoute } = api;
  api.callRoute = (name, input, accessToken) => {
    if (name !== 'uploadPhoto') return callRoute(name, input, accessToken);
    api.callRoute = callRoute;
    return uploadPhoto();
  };
}

test("uploads a record's photo and then deletes it from the phone", async () => {
  const app = await openPhotoStep();

  await saveWithPhoto();

  const [record] = await readServerRecords(app);
  expect([...app.server.database.photos.keys()]).toEqual([record?.photoId]);
  expect(app.services.photoFiles.urisByPhotoId.size).toBe(0);
});

test('shows an uploaded photo from the server', async () => {
  await openPhotoStep();
  await saveWithPhoto();

  await pressButton(/Walk-in fridge/);

  expect(await screen.findByLabelText('Photo of the record')).toBeOnTheScreen();
});

test('syncs the record while its upload hangs', async () => {
  const app = await openPhotoStep();
  interceptNextUpload(app, () => new Promise(() => undefined));

  await saveWithPhoto();

  expect(await readServerRecords(app)).toHaveLength(1);
  expect(app.server.database.photos.size).toBe(0);
});

test('retries a failed upload', async () => {
  const app = await openPhotoStep();
  interceptNextUpload(app, () => Promise.reject(new NetworkError('Upload timed out')));
  await saveWithPhoto();

  await advanceTimers(MAX_RETRY_DELAY_MS);

  expect(app.server.database.photos.size).toBe(1);
});

test('uploads a photo that was taken offline before a restart', async () => {
  const app = await openPhotoStep();
  await runInApp(() => app.services.network.setCondition('offline'));
  await saveWithPhoto();

  await restartApp(app);
  await runInApp(() => app.services.network.setCondition('online'));

  expect(app.server.database.photos.size).toBe(1);
});

test("does not upload a signed-out author's photo with another user's token", async () => {
  const app = await openPhotoStep();
  interceptNextUpload(app, () => Promise.reject(new NetworkError('Upload timed out')));
  await saveWithPhoto();

  await runInApp(() => app.runtime.session.getState().signOut(DEMO_LOGINS.staff.id));
  await runInApp(() => app.runtime.session.getState().signIn(DEMO_LOGINS.manager));
  await advanceTimers(MAX_RETRY_DELAY_MS);

  expect(app.server.database.photos.size).toBe(0);
  expect(app.services.photoFiles.urisByPhotoId.size).toBe(1);
});

test('saves the record without a photo when the camera is denied', async () => {
  const app = await openPhotoStep();
  app.services.camera.permission = 'denied';

  await pressButton('Add photo');
  await pressButton('Carry on without a photo');
  await pressButton('Save record');

  expect(await readServerRecords(app)).toMatchObject([{ value: 3, photoId: null }]);
});
