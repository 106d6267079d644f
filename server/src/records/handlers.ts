import type { recordRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const recordHandlers: RouteHandlers<typeof recordRoutes> = {};
