import type { shoppingRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const shoppingHandlers: RouteHandlers<typeof shoppingRoutes> = {};
