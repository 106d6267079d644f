import type { catalogImportRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';

export const catalogImportHandlers: RouteHandlers<typeof catalogImportRoutes> = {};
