import type { apiRoutes, ParsedRouteInput, RouteName, RouteOutput } from '@lidmark/domain';
import type { FakeDatabase, StoredUser } from './FakeDatabase';
import type { FakeSessions, Session } from './FakeSessions';

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

export interface PublicContext {
  database: FakeDatabase;
  sessions: FakeSessions;
  sentMails: SentMail[];
  pullPageSize: number;
  now: number;
}

export interface UserContext extends PublicContext {
  user: StoredUser;
  session: Session;
}

type Handler<Name extends RouteName> = (
  context: (typeof apiRoutes)[Name]['access'] extends 'public' ? PublicContext : UserContext,
  input: ParsedRouteInput<Name>,
) => RouteOutput<Name> | Promise<RouteOutput<Name>>;

/** One handler for each route of `Routes`, such as `typeof authRoutes`. */
export type FakeHandlers<Routes> = { [Name in keyof Routes & RouteName]: Handler<Name> };
