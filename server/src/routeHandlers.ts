import type { apiRoutes } from '@lidmark/domain';
import { authHandlers } from './auth/authHandlers';
import type { RouteHandlers } from './http/routeTypes';
import { syncHandlers } from './sync/syncHandlers';

/** A route of `apiRoutes` without a handler here fails the typecheck. */
export const routeHandlers: RouteHandlers<typeof apiRoutes> = {
  ...authHandlers,
  ...syncHandlers,
};
