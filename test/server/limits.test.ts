import { generateId } from '@lidmark/domain';
import {
  applyIntents,
  attemptRequest,
  buildExampleMutation,
  buildExampleRequest,
  buildNewLine,
  buildPush,
  CATALOG_CSV_HEADER,
  createSiteFixture,
  PHOTO_BYTES,
  readDatabaseState,
  renewRows,
  replaceField,
  type Outcome,
  type RawRequest,
  type SiteFixture,
} from '../support/requests';
import {
  buildIntent,
  createTestOrganization,
  startTestServer,
  type TestServer,
} from '../support/server';

// The limits are written out, as docs/api.md states them, so that a change to `LIMITS` fails here.
const FIVE_YEARS_MINUTES = 1827 * 24 * 60;
const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

let server: TestServer;
let fixture: SiteFixture;

beforeAll(async () => {
  server = await startTestServer();
  fixture = await createSiteFixture(server, (await createTestOrganization(server)).site);
});

afterAll(() => server.close());

interface Boundary {
  atLimit: RawRequest;
  pastLimit: RawRequest;
  outcome: Outcome;
  limitText: string;
}

/** The input past the limit is refused with the limit's value and writes nothing. The other passes. */
async function expectBoundary({ atLimit, pastLimit, outcome, limitText }: Boundary): Promise<void> {
  const { accessToken } = fixture.manager;
  const stateBefore = await readDatabaseState(server);

  expect(await attemptRequest(server, pastLimit, accessToken)).toEqual({
    outcome,
    message: expect.stringContaining(limitText),
  });
  expect(await readDatabaseState(server)).toEqual(stateBefore);
  expect(await attemptRequest(server, atLimit, accessToken)).toEqual({ outcome: 'ok' });
}

function buildCsv(rowCount: number): Buffer {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Dish ${index},1 day,None,Chilled,kg,`,
  );
  return Buffer.from([CATALOG_CSV_HEADER, ...rows].join('\n'));
}

function padBytes(bytes: Buffer, byteCount: number): Buffer {
  return Buffer.concat([bytes, Buffer.alloc(byteCount - bytes.length, ' ')]);
}

function buildPhoto(width: number, height: number): Buffer {
  const bytes = Buffer.from(PHOTO_BYTES);
  const frameOffset = bytes.indexOf(START_OF_FRAME_MARKER);
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

async function buildUpload(name: string, body: Buffer): Promise<RawRequest> {
  return { ...(await buildExampleRequest(name, fixture)), body };
}

describe('payload fields', () => {
  test.each([
    ['item.create', 'fields.name', '60', 'x'.repeat(60), 'x'.repeat(61)],
    ['item.update', 'changes.name', '60', 'x'.repeat(60), 'x'.repeat(61)],
    ['batch.create', 'itemName', '60', 'x'.repeat(60), 'x'.repeat(61)],
    ['record.create', 'note', '2000', 'x'.repeat(2000), 'x'.repeat(2001)],
    ['record.correct', 'correctionReason', '2000', 'x'.repeat(2000), 'x'.repeat(2001)],
    ['cooling.addReading', 'note', '2000', 'x'.repeat(2000), 'x'.repeat(2001)],
    ['batch.create', 'quantity', 'more than 0', 0.001, 0],
    ['batch.create', 'quantity', '1,000,000', 1_000_000, 1_000_000.001],
    ['batch.create', 'quantity', '3 decimals', 1.001, 1.0001],
    ['batch.receive', 'quantity', '1,000,000', 1_000_000, 1_000_001],
    ['batch.use', 'quantity', 'more than 0', 0.001, -1],
    ['batch.count', 'remaining', '1,000,000', 1_000_000, 1_000_001],
    ['shoppingLine.update', 'changes.price', '1,000,000', 1_000_000, 1_000_001],
    ['batch.recordPrint', 'copies', '20', 20, 21],
    ['item.create', 'fields.shelfLifeMinutes', '1 minute', 1, 0],
    [
      'item.create',
      'fields.shelfLifeMinutes',
      '5 years',
      FIVE_YEARS_MINUTES,
      FIVE_YEARS_MINUTES + 1,
    ],
    ['record.create', 'value', '−80 °C', -80, -80.01],
    ['record.create', 'value', '300 °C', 300, 300.01],
    ['cooling.start', 'valueC', '300 °C', 300, 301],
    ['schedule.update', 'changes.minC', '−80 °C', -80, -81],
  ])('%s limits %s to %s', async (name, field, limitText, validValue, invalidValue) => {
    const target = await renewRows(fixture);
    const path = ['payload', ...field.split('.')];
    const buildRequest = async (value: unknown) =>
      buildPush([replaceField(await buildExampleMutation(name, target), path, value)]);

    await expectBoundary({
      atLimit: await buildRequest(validValue),
      pastLimit: await buildRequest(invalidValue),
      outcome: 'invalid_request',
      limitText,
    });
  });

  test('a shopping list holds 500 lines', async () => {
    const listId = generateId();
    const buildAddition = (length: number) =>
      buildIntent('shoppingLine.add', {
        listId,
        lines: Array.from({ length }, () => buildNewLine(null)),
      });
    const creation = buildIntent('shoppingList.create', { listId, title: 'Banquet' });
    await applyIntents(fixture.manager, creation, ...[100, 100, 100, 100, 99].map(buildAddition));
    const envelope = { siteId: fixture.site.id, occurredAt: Date.now() };

    await expectBoundary({
      atLimit: buildPush([{ ...envelope, ...buildAddition(1), id: generateId() }]),
      pastLimit: buildPush([{ ...envelope, ...buildAddition(2), id: generateId() }]),
      outcome: 'list_full',
      limitText: '500',
    });
  });
});

describe('pushes', () => {
  test('a JSON body holds 1 MB', async () => {
    const { body } = await buildExampleRequest('item.create', fixture);
    const bytes = Buffer.from(JSON.stringify(body));

    await expectBoundary({
      atLimit: await buildUpload('pushMutations', padBytes(bytes, 1_000_000)),
      pastLimit: await buildUpload('pushMutations', padBytes(bytes, 1_000_001)),
      outcome: 'payload_too_large',
      limitText: '1000000 bytes',
    });
  });

  test('a push holds 200 mutations', async () => {
    const mutations = await Promise.all(
      Array.from({ length: 201 }, () => buildExampleMutation('shoppingList.create', fixture)),
    );

    await expectBoundary({
      atLimit: buildPush(mutations.slice(1)),
      pastLimit: buildPush(mutations),
      outcome: 'invalid_request',
      limitText: '200',
    });
  });
});

describe('photos', () => {
  test.each([
    ['5000000 bytes', padBytes(PHOTO_BYTES, 5_000_000), padBytes(PHOTO_BYTES, 5_000_001)],
    ['1600 px', buildPhoto(1600, 1600), buildPhoto(1601, 1)],
    ['1600 px a side', buildPhoto(1, 1600), buildPhoto(1, 1601)],
  ])('a photo is limited to %s', async (limitText, validPhoto, invalidPhoto) => {
    await expectBoundary({
      atLimit: await buildUpload('uploadPhoto', validPhoto),
      pastLimit: await buildUpload('uploadPhoto', invalidPhoto),
      outcome: 'payload_too_large',
      limitText,
    });
  });

  test('a photo must be a JPEG', async () => {
    await expectBoundary({
      atLimit: await buildUpload('uploadPhoto', PHOTO_BYTES),
      pastLimit: await buildUpload('uploadPhoto', Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')),
      outcome: 'invalid_file',
      limitText: 'JPEG',
    });
  });
});

describe('catalog files', () => {
  async function buildReviewedImport(body: Buffer): Promise<RawRequest> {
    const query = { siteId: fixture.site.id };
    const { digest } = await fixture.manager.callRoute('reviewCatalogImport', { query, body });
    return { route: 'applyCatalogImport', query: { ...query, digest }, body };
  }

  test.each(['reviewCatalogImport', 'applyCatalogImport'] as const)(
    '%s takes 2 MB',
    async (route) => {
      const atLimit = { ...(await buildReviewedImport(padBytes(buildCsv(1), 2_000_000))), route };

      await expectBoundary({
        atLimit,
        pastLimit: { ...atLimit, body: padBytes(buildCsv(1), 2_000_001) },
        outcome: 'payload_too_large',
        limitText: '2000000 bytes',
      });
    },
  );

  test('an import takes 10,000 rows', async () => {
    await expectBoundary({
      atLimit: await buildReviewedImport(buildCsv(10_000)),
      pastLimit: await buildReviewedImport(buildCsv(10_001)),
      outcome: 'invalid_file',
      limitText: '10,000',
    });
  });
});

test.each(['previewReport', 'exportReport', 'exportInspectionPack'])(
  '%s covers 5 years',
  async (name) => {
    const request = await buildExampleRequest(name, fixture);
    const buildRequest = (to: string) => ({
      ...request,
      query: { ...request.query, from: '2020-01-01', to },
    });

    await expectBoundary({
      atLimit: buildRequest('2024-12-31'),
      pastLimit: buildRequest('2025-01-01'),
      outcome: 'invalid_request',
      limitText: '5 years',
    });
  },
);

test.each([
  ['at least 10', 10, 9],
  ['128', 128, 129],
])('a new password has the length limit %s', async (limitText, validLength, invalidLength) => {
  const request = await buildExampleRequest('resetPassword', fixture);

  await expectBoundary({
    atLimit: replaceField(request, ['body', 'newPassword'], 'x'.repeat(validLength)),
    pastLimit: replaceField(request, ['body', 'newPassword'], 'x'.repeat(invalidLength)),
    outcome: 'invalid_request',
    limitText,
  });
});
