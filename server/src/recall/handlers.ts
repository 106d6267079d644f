import type { recallRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const recallHandlers: RouteHandlers<typeof recallRoutes> = {};
