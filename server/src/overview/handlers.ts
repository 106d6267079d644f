import type { overviewRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const overviewHandlers: RouteHandlers<typeof overviewRoutes> = {};
