import type { teamRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const teamHandlers: RouteHandlers<typeof teamRoutes> = {};
