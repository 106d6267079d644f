import {
  apiRoutes,
  type Organization,
  type RouteDefinition,
  type RouteName,
  type RouteOutput,
  type Site,
} from '@lidmark/domain';
import type { Api } from '../../src/services/api/Api';
import {
  createOrganization,
  createSite,
  createUser,
  type SiteOptions,
  type UserOptions,
} from './accountFactories';
import { authenticateRequest } from './authentication';
import { FakeDatabase, type StoredUser } from './FakeDatabase';
import { FakeSessions } from './FakeSessions';
import { fakeHandlers } from './handlers';
import type { PublicContext, SentMail } from './handlerTypes';
import { copyTransmittedValue, parseRequest, type RequestParts } from './parseRequest';

type UntypedHandler = (context: PublicContext, input: RequestParts) => unknown;

/** The Lidmark server in memory. It runs in a browser and in Node.js. */
export class FakeServer {
  readonly database = new FakeDatabase();
  readonly sessions = new FakeSessions();
  readonly sentMails: SentMail[] = [];
  readonly getCurrentTime: () => number;
  pullPageSize = 1000;

  constructor({ getCurrentTime }: { getCurrentTime: () => number }) {
    this.getCurrentTime = getCurrentTime;
  }

  createApi(): Api {
    return { callRoute: (name, input, accessToken) => this.callRoute(name, input, accessToken) };
  }

  addOrganization(options: Partial<Organization> = {}): Organization {
    return this.database.saveOrganization(createOrganization(options, this.getCurrentTime()));
  }

  addSite(options: SiteOptions): Site {
    return this.database.saveSite(createSite(options, this.getCurrentTime()));
  }

  addUser(options: UserOptions): StoredUser {
    return this.database.saveUser(createUser(options));
  }

  updateUser(userId: string, changes: Partial<StoredUser>): StoredUser {
    const user = this.database.users.get(userId);
    if (!user) throw new Error(`User ${userId} does not exist`);
    return this.database.saveUser({ ...user, ...changes });
  }

  private async callRoute<Name extends RouteName>(
    name: Name,
    input: RequestParts,
    accessToken: string | undefined,
  ): Promise<RouteOutput<Name>> {
    const route: RouteDefinition = apiRoutes[name];
    const { database, sessions, sentMails, pullPageSize } = this;
    const context = { database, sessions, sentMails, pullPageSize, now: this.getCurrentTime() };
    const handleRequest = fakeHandlers[name] as UntypedHandler;
    const output = await handleRequest(
      route.access === 'public' ? context : authenticateRequest(context, route.access, accessToken),
      parseRequest(route, input),
    );
    // Parsing drops undeclared fields, such as a stored user's password.
    return route.response.parse(copyTransmittedValue(output)) as RouteOutput<Name>;
  }
}
