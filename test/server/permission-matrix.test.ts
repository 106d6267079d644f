import { apiRoutes, MUTATION_TYPES, REPORT_TYPES, type RouteName } from '@lidmark/domain';
import { extractPdfPages } from '../support/reports/extractPdfPages';
import {
  attemptRequest,
  buildExampleRequest,
  MUTATION_EXAMPLE_NAMES,
  readDatabaseState,
  renewRows,
  replaceField,
  ROUTE_NAMES,
  sendRequest,
  type RawRequest,
  type SiteFixture,
} from '../support/requests';
import { createTenants, type Tenants } from '../support/requests/createTenants';
import { listDeclaredIdFields, listIdFields } from '../support/requests/idFields';
import { PERMISSION_MATRIX } from '../support/requests/permissionMatrix';
import { pullAllRows, startTestServer, type TestServer } from '../support/server';

const EXAMPLE_NAMES = [...ROUTE_NAMES, ...MUTATION_EXAMPLE_NAMES];
/** These change the caller's own credentials, so they cannot share callers with other tests. */
const CREDENTIAL_ROUTES = ['logout', 'changePassword'];

let server: TestServer;
let tenants: Tenants;

beforeAll(async () => {
  server = await startTestServer();
  tenants = await createTenants(server);
});

afterAll(() => server.close());

function isAllowed(name: string, caller: string): boolean {
  return PERMISSION_MATRIX[name]?.[caller] === 'ok';
}

/** Mutations change their target rows, so each test of one gets its own. */
async function prepareTarget(name: string, fixture: SiteFixture): Promise<SiteFixture> {
  return MUTATION_EXAMPLE_NAMES.includes(name) ? renewRows(fixture) : fixture;
}

/** Reads what the site's manager can see of it. */
async function readSiteView({ manager }: SiteFixture) {
  const { organization, sites } = await manager.callRoute('getAccount', {});
  const { members } = await manager.callRoute('listTeamMembers', {});
  return { organization, sites, members, rows: (await pullAllRows(manager)).rows };
}

describe('coverage', () => {
  test('the matrix has a row for every route and mutation type', () => {
    const expectedNames = new Set([...Object.keys(apiRoutes), ...MUTATION_TYPES, ...EXAMPLE_NAMES]);

    expect(Object.keys(PERMISSION_MATRIX).sort()).toEqual([...expectedNames].sort());
  });

  test('the examples set every id field that a route or a payload declares', async () => {
    const exampleFields: string[] = [];
    for (const name of EXAMPLE_NAMES) {
      const request = await buildExampleRequest(name, tenants.home);
      for (const { label } of listIdFields(name, request)) {
        const owner = label.startsWith('payload') ? name.split('/')[0] : request.route;
        exampleFields.push(`${owner} ${label}`);
      }
    }

    const declaredFields = listDeclaredIdFields();
    expect(declaredFields).toContain('record.create payload.knownRevisionId');
    expect(declaredFields.filter((field) => !exampleFields.includes(field))).toEqual([]);
  });
});

describe.each([
  ['mgr', 'otherSite'],
  ['admin', 'otherOrganization'],
] as const)('responses to %s, with data in %s', (caller, foreignKey) => {
  // `listSiteOptions` reads no row, and a photo holds no text to search.
  const routeNames = ROUTE_NAMES.filter(
    (name) =>
      apiRoutes[name].method === 'GET' &&
      isAllowed(name, caller) &&
      !['listSiteOptions', 'getPhoto'].includes(name),
  );

  /** Adds a request for each other report type and recall field. */
  async function listRequests(name: RouteName): Promise<RawRequest[]> {
    const request = await buildExampleRequest(name, tenants.home);
    if (request.params?.type) return REPORT_TYPES.map((type) => ({ ...request, params: { type } }));
    if (name !== 'searchRecall') return [request];
    const fields = ['item', 'supplierCode', 'supplierName'];
    return fields.map((field) => replaceField(request, ['query', 'field'], field));
  }

  async function readResponseText(request: RawRequest): Promise<string> {
    const { body } = await sendRequest(server, request, tenants.tokens[caller]);
    const isPdf = body.subarray(0, 4).toString() === '%PDF';
    return isPdf ? (await extractPdfPages(body)).join('\n') : body.toString();
  }

  function buildSitePattern({ site, ids }: SiteFixture): RegExp {
    return new RegExp([site.name, ...Object.values(ids)].join('|'));
  }

  test.each(routeNames)('%s returns own rows and no foreign rows', async (name) => {
    for (const request of await listRequests(name)) {
      const text = await readResponseText(request);

      expect(text).toMatch(buildSitePattern(tenants.home));
      expect(text).not.toMatch(buildSitePattern(tenants[foreignKey]));
    }
  });
});

describe('callers', () => {
  test.each(EXAMPLE_NAMES)('%s follows the matrix, and a refusal writes nothing', async (name) => {
    const { home, tokens } = CREDENTIAL_ROUTES.includes(name)
      ? await createTenants(server)
      : tenants;
    const target = await prepareTarget(name, home);
    const callers = Object.keys(tokens);
    const refusedRequest = await buildExampleRequest(name, target);
    const outcomes: Record<string, string> = {};

    const stateBefore = await readDatabaseState(server);
    for (const caller of callers.filter((caller) => !isAllowed(name, caller))) {
      outcomes[caller] = (await attemptRequest(server, refusedRequest, tokens[caller])).outcome;
    }
    const stateAfter = await readDatabaseState(server);
    for (const caller of callers.filter((caller) => isAllowed(name, caller))) {
      const request = await buildExampleRequest(name, target);
      outcomes[caller] = (await attemptRequest(server, request, tokens[caller])).outcome;
    }

    expect(outcomes).toEqual(PERMISSION_MATRIX[name]);
    expect(stateAfter).toEqual(stateBefore);
  });

  test.each(['mgr2', 'admin2'])(
    'the calls that %s may make leave the site as it is',
    async (caller) => {
      const { home, tokens } = await createTenants(server);
      const names = ROUTE_NAMES.filter(
        (name) => isAllowed(name, caller) && !isAllowed(name, 'anon') && name !== 'logout',
      );
      const viewBefore = await readSiteView(home);

      for (const name of names) {
        const request = await buildExampleRequest(name, home);
        expect(await attemptRequest(server, request, tokens[caller])).toEqual({ outcome: 'ok' });
      }

      expect(await readSiteView(home)).toEqual(viewBefore);
    },
  );
});

describe('foreign ids', () => {
  /** Replaces each id of example `name` in turn with that of the same kind of row in `foreign`. */
  async function expectForeignIdsToFail(name: string, caller: string, foreign: SiteFixture) {
    const target = await prepareTarget(name, tenants.home);
    const fields = listIdFields(name, await buildExampleRequest(name, target));
    const viewBefore = await readSiteView(foreign);

    for (const { path, label, rowKey, expectedOutcome } of fields) {
      // A caller can use a mutation id only once, so that field has its own test.
      if (label === 'body.mutations.id') continue;
      const foreignId = foreign.ids[rowKey];
      const request = replaceField(await buildExampleRequest(name, target), path, foreignId);
      const stateBefore = await readDatabaseState(server);

      const { outcome } = await attemptRequest(server, request, tenants.tokens[caller]);

      expect({ label, foreignId, outcome }).toEqual({
        label,
        foreignId: expect.any(String),
        outcome: expectedOutcome,
      });
      if (outcome !== 'ok') expect(await readDatabaseState(server)).toEqual(stateBefore);
    }
    expect(await readSiteView(foreign)).toEqual(viewBefore);
  }

  const declaredFields = listDeclaredIdFields();
  const routesWithIds = ROUTE_NAMES.filter(
    (name) =>
      name !== 'pushMutations' && declaredFields.some((field) => field.startsWith(`${name} `)),
  );
  const namesWithIds = [...routesWithIds, ...MUTATION_EXAMPLE_NAMES];

  test.each(namesWithIds.filter((name) => isAllowed(name, 'mgr')))(
    '%s gives a manager no access to the rows of another site',
    (name) => expectForeignIdsToFail(name, 'mgr', tenants.otherSite),
  );

  test.each(namesWithIds.filter((name) => isAllowed(name, 'admin')))(
    '%s gives an administrator no access to the rows of another organization',
    (name) => expectForeignIdsToFail(name, 'admin', tenants.otherOrganization),
  );

  test("a mutation with the id of another user's mutation is judged on its own", async () => {
    const example = await buildExampleRequest('item.create', tenants.home);
    const foreignId = tenants.otherOrganization.ids.eventId;
    const request = replaceField(example, ['body', 'mutations', '0', 'id'], foreignId);

    expect(await attemptRequest(server, request, tenants.tokens.staff)).toMatchObject({
      outcome: 'forbidden',
    });
  });

  test('an administrator of both sites cannot link a row of one to a row of the other', async () => {
    const example = await buildExampleRequest('batch.create', tenants.home);
    const path = ['body', 'mutations', '0', 'payload', 'itemId'];
    const request = replaceField(example, path, tenants.otherSite.ids.itemId);

    expect(await attemptRequest(server, request, tenants.tokens.admin)).toMatchObject({
      outcome: 'not_found',
    });
  });
});
