import type { batchRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const batchHandlers: RouteHandlers<typeof batchRoutes> = {};
