import {
  apiRoutes,
  errorBodySchema,
  generateId,
  REPORT_TYPES,
  rowListsSchema,
  type RouteDefinition,
} from '@lidmark/domain';
import fc from 'fast-check';
import { throttleCounters } from '../../server/src/database/schema';
import {
  attemptRequest,
  buildExampleMutation,
  buildExampleRequest,
  buildPush,
  CATALOG_CSV_HEADER,
  createSiteFixture,
  MUTATION_EXAMPLE_NAMES,
  PHOTO_BYTES,
  renewRows,
  replaceField,
  ROUTE_NAMES,
  sendRequest,
  type RawRequest,
  type SiteFixture,
} from '../support/requests';
import {
  applyEdits,
  createCorruptedBytesArbitrary,
  editArbitrary,
} from '../support/requests/malformedValues';
import {
  createTestOrganization,
  pullAllRows,
  startTestServer,
  type TestOrganization,
  type TestServer,
} from '../support/server';

// For a longer search: PROPERTY_SEED=7 PROPERTY_SCALE=10 npx jest test/server/malformedInput
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const SCALE = Number(process.env.PROPERTY_SCALE ?? 1);
const MUTATIONS_PER_PUSH = 25;

const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 2 });

let server: TestServer;
let admin: TestOrganization['admin'];
let fixture: SiteFixture;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

/** West of UTC, the site's last day of a year ends in the next year. */
async function createKitchen(): Promise<void> {
  const organization = await createTestOrganization(server, { timezone: 'America/Los_Angeles' });
  admin = organization.admin;
  fixture = await createSiteFixture(server, organization.site);
}

/** Runs are not shrunk, because each one changes the database. */
function checkProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  runCount: number,
  predicate: (value: Value) => Promise<void>,
): Promise<void> {
  // The title varies the seed, so that two routes with the same fields get different values.
  const seed = SEED + fc.hash(expect.getState().currentTestName ?? '');
  const parameters = { seed, numRuns: runCount * SCALE, endOnFailure: true };
  return fc.assert(fc.asyncProperty(arbitrary, predicate), parameters);
}

async function expectSuccessOrRefusal(request: RawRequest): Promise<void> {
  const { status, body } = await sendRequest(server, request, admin.accessToken);
  if (status === 200) return;
  expect(status).toBeLessThan(500);
  expect(errorBodySchema.parse(JSON.parse(body.toString())).message).not.toBe('');
}

/** An accepted value must not break a later read, in which it meets the response's schema. */
async function expectStoredRowsToBeReadable(): Promise<void> {
  for (const { rows } of (await pullAllRows(admin)).pages) {
    expect(rowListsSchema.safeParse(rows).error).toBeUndefined();
  }
  for (const name of ROUTE_NAMES.filter((name) => apiRoutes[name].method === 'GET')) {
    const request = await buildExampleRequest(name, fixture);
    const requests = request.params?.type
      ? REPORT_TYPES.map((type) => ({ ...request, params: { type } }))
      : [request];
    for (const variant of requests) {
      const result = await attemptRequest(server, variant, admin.accessToken);
      expect({ name, ...result }).toEqual({ name, outcome: 'ok' });
    }
  }
}

describe('routes', () => {
  const routeNames = ROUTE_NAMES.filter((name) => {
    const { params, query, body }: RouteDefinition = apiRoutes[name];
    return params ?? query ?? body;
  });

  beforeEach(createKitchen);

  test.each(routeNames)('%s answers malformed fields without a server error', async (name) => {
    const { route, ...input } = await buildExampleRequest(name, fixture);

    await checkProperty(editsArbitrary, 20, async (edits) => {
      // A throttled request would not reach the code under test.
      await server.database.delete(throttleCounters);
      await expectSuccessOrRefusal({ route, ...applyEdits(input, edits, fixture.ids) });
    });
  });

  test('uploadPhoto answers a corrupted JPEG without a server error', () =>
    checkProperty(createCorruptedBytesArbitrary(PHOTO_BYTES.subarray(0, 200)), 40, async (body) => {
      const request = await buildExampleRequest('uploadPhoto', fixture);
      await expectSuccessOrRefusal({ ...request, body });
    }));

  test('a corrupted CSV file is refused or imported as readable rows', async () => {
    const query = { siteId: fixture.site.id };
    const rows = Buffer.from('Soup,3 days,Celery,Chilled,L,Soups,2\nPesto,12 h,Milk,Frozen,kg,,');
    const header = Buffer.from(`${CATALOG_CSV_HEADER},Low stock\n`);

    await checkProperty(createCorruptedBytesArbitrary(rows), 40, async (corruptedRows) => {
      const body = Buffer.concat([header, corruptedRows]);
      const { digest } = await admin.callRoute('reviewCatalogImport', { query, body });
      await expectSuccessOrRefusal({
        route: 'applyCatalogImport',
        query: { ...query, digest },
        body,
      });
    });

    await expectStoredRowsToBeReadable();
  });
});

describe('request bodies', () => {
  const bodies = ['', '{', 'null', '[]', '1e999', '"\0"', '['.repeat(100_000)];
  const routeNames = ROUTE_NAMES.filter((name) => {
    const { body, upload }: RouteDefinition = apiRoutes[name];
    return body && !upload;
  });

  beforeAll(createKitchen);

  test.each(routeNames)('%s refuses a body that is not a JSON object', async (name) => {
    const request = await buildExampleRequest(name, fixture);

    for (const text of bodies) {
      const body = Buffer.from(text);
      expect(await attemptRequest(server, { ...request, body }, admin.accessToken)).toMatchObject({
        outcome: 'invalid_request',
      });
    }
  });
});

describe('mutations', () => {
  const pushArbitrary = fc.array(editsArbitrary, {
    minLength: MUTATIONS_PER_PUSH,
    maxLength: MUTATIONS_PER_PUSH,
  });

  beforeAll(createKitchen);

  async function expectResultForEach(mutations: { id: string }[]): Promise<void> {
    const { status, body } = await sendRequest(server, buildPush(mutations), admin.accessToken);

    expect(status).toBe(200);
    const { results } = apiRoutes.pushMutations.response.parse(JSON.parse(body.toString()));
    expect(results.map(({ id }) => id)).toEqual(mutations.map(({ id }) => id));
    expect(results.filter((result) => 'status' in result && result.status >= 500)).toEqual([]);
  }

  test.each(MUTATION_EXAMPLE_NAMES)('a malformed %s gets a result of its own', (name) =>
    checkProperty(pushArbitrary, 2, async (editLists) => {
      const target = await renewRows(fixture);
      const mutations = [];
      for (const edits of editLists) {
        const { id, ...fields } = await buildExampleMutation(name, target);
        mutations.push({ id, ...applyEdits(fields, edits, target.ids) });
      }
      await expectResultForEach(mutations);
    }),
  );

  test('mutations that share ids and rows in one push each get a result', () => {
    const entryArbitrary = fc.record({
      name: fc.constantFrom(...MUTATION_EXAMPLE_NAMES),
      edits: fc.array(editArbitrary, { maxLength: 1 }),
      reusesId: fc.boolean(),
    });
    const entriesArbitrary = fc.array(entryArbitrary, { minLength: MUTATIONS_PER_PUSH });

    return checkProperty(entriesArbitrary, 5, async (entries) => {
      const target = await renewRows(fixture);
      const mutations = [];
      for (const { name, edits, reusesId } of entries) {
        const { id, ...fields } = await buildExampleMutation(name, target);
        const editedFields = applyEdits(fields, edits, target.ids);
        mutations.push(
          { id, ...editedFields },
          { id: reusesId ? id : generateId(), ...editedFields },
        );
      }
      await expectResultForEach(mutations);
    });
  });

  test('every row that those mutations stored is readable', expectStoredRowsToBeReadable);
});

describe('boundary values', () => {
  beforeEach(createKitchen);

  async function pushWithField(name: string, path: string[], value: unknown) {
    const mutation = replaceField(await buildExampleMutation(name, fixture), path, value);
    return attemptRequest(server, buildPush([mutation]), admin.accessToken);
  }

  test('a delivery with the last allowed use-by date stays readable', async () => {
    const result = await pushWithField('batch.receive', ['payload', 'useByDate'], '2099-12-31');

    expect(result).toEqual({ outcome: 'ok' });
    await expectStoredRowsToBeReadable();
  });

  test('a new member cannot take the address that anonymises a colleague', async () => {
    const example = await buildExampleRequest('addTeamMember', fixture);
    const email = `${fixture.ids.userId}@deleted.invalid`;
    const request = replaceField(example, ['body', 'email'], email);

    expect(await attemptRequest(server, request, admin.accessToken)).toEqual({
      outcome: 'invalid_request',
      message: expect.stringContaining('email'),
    });
  });

  test('a __proto__ key in a payload is ignored', async () => {
    const payload = JSON.parse('{"__proto__": {"datingMode": "unknown"}}');

    expect(await pushWithField('site.updateSettings', ['payload'], payload)).toEqual({
      outcome: 'ok',
    });
  });

  test('a line id that is not a UUID is rejected before an id is derived from it', async () => {
    const path = ['payload', 'shoppingLine', 'lineId'];

    expect(await pushWithField('batch.receive/shoppingLine', path, 'line-1')).toEqual({
      outcome: 'invalid_request',
      message: expect.stringContaining('shoppingLine.lineId'),
    });
  });
});
