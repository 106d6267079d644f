import type { siteRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const siteHandlers: RouteHandlers<typeof siteRoutes> = {};
