import { generateId, type RouteInput, type RouteName, type Site } from '@lidmark/domain';
import { TEST_NOW, type TestMutation } from '../../support/domain';
import type { ContractBackend, SiteFields, StartBackend, UserFields } from './ContractBackend';
import { startFakeBackend } from './fakeBackend';
import { startHttpBackend } from './httpBackend';

const BACKENDS: [string, StartBackend][] = [
  ['the in-memory fake', startFakeBackend],
  ['the HTTP server', startHttpBackend],
];

export type ContractUser = Awaited<ReturnType<Contract['createUser']>>;

/** One backend and its clock. Each test creates its own organization with `createSite`. */
export class Contract {
  /** The server's time. It returns to `TEST_NOW` before each test. */
  now = TEST_NOW;
  private startedBackend: ContractBackend | undefined;

  get backend(): ContractBackend {
    if (!this.startedBackend) throw new Error('The backend is available only inside a test');
    return this.startedBackend;
  }

  async start(startBackend: StartBackend): Promise<void> {
    this.startedBackend = await startBackend(() => this.now);
  }

  callRoute<Name extends RouteName>(name: Name, input: RouteInput<Name>, accessToken?: string) {
    return this.backend.api.callRoute(name, input, accessToken);
  }

  /** Without `orgId`, the site belongs to a new organization. */
  async createSite({ orgId, ...fields }: SiteFields & { orgId?: string } = {}): Promise<Site> {
    return this.backend.createSite(orgId ?? (await this.backend.createOrganization()), fields);
  }

  async createUser(site: Site, fields: UserFields = {}) {
    const user = await this.backend.createUser(site, fields);
    const callRoute = <Name extends RouteName>(name: Name, input: RouteInput<Name>) =>
      this.callRoute(name, input, user.accessToken);
    return {
      ...user,
      callRoute,
      pullChanges: (since?: string) =>
        callRoute('pullChanges', { query: { siteId: site.id, since } }),
      /** Pushes to `site` at the server's time, unless a mutation has its own envelope fields. */
      pushMutations: async (...intents: TestMutation[]) => {
        const mutations = intents.map((intent, index) => ({
          id: generateId(),
          siteId: site.id,
          occurredAt: this.now + index,
          ...intent,
        }));
        return (await callRoute('pushMutations', { body: { mutations } })).results;
      },
    };
  }
}

/** Runs the tests that `defineTests` declares against the fake and against the real server. */
export function describeContract(title: string, defineTests: (contract: Contract) => void): void {
  describe.each(BACKENDS)(`${title} on %s`, (_name, startBackend) => {
    const contract = new Contract();
    beforeAll(() => contract.start(startBackend));
    afterAll(() => contract.backend.close());
    beforeEach(() => {
      contract.now = TEST_NOW;
    });
    defineTests(contract);
  });
}
