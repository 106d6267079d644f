import type { z } from 'zod';
import { authRoutes } from '../accounts/authRoutes';
import { batchRoutes } from '../batches/routes';
import { catalogImportRoutes } from '../catalogImport/routes';
import { overviewRoutes } from '../overview/routes';
import { recallRoutes } from '../recall/routes';
import { recordRoutes } from '../records/routes';
import { reportRoutes } from '../reports/routes';
import { shoppingRoutes } from '../shopping/routes';
import { siteRoutes } from '../sites/routes';
import { syncRoutes } from '../sync/routes';
import { teamRoutes } from '../team/routes';

/** The HTTP API. The server, the HTTP client and the in-memory fake are all typed by it. */
export const apiRoutes = {
  ...authRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...siteRoutes,
  ...batchRoutes,
  ...catalogImportRoutes,
  ...overviewRoutes,
  ...recallRoutes,
  ...recordRoutes,
  ...reportRoutes,
  ...shoppingRoutes,
};

type ApiRoutes = typeof apiRoutes;
type RequestPart<Name extends RouteName> = keyof ApiRoutes[Name] & ('params' | 'query' | 'body');

export type RouteName = keyof ApiRoutes;

/** What a caller passes: the route's `params`, `query` and `body`. */
export type RouteInput<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<ApiRoutes[Name][Part]>;
};

/** What a handler receives: the same parts after validation. */
export type ParsedRouteInput<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<ApiRoutes[Name][Part]>;
};

export type RouteOutput<Name extends RouteName> = z.output<ApiRoutes[Name]['response']>;
