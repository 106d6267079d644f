import type { reportRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const reportHandlers: RouteHandlers<typeof reportRoutes> = {};
