import type { catalogImportRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const catalogImportHandlers: FakeHandlers<typeof catalogImportRoutes> = {};
