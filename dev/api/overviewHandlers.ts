import type { overviewRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const overviewHandlers: FakeHandlers<typeof overviewRoutes> = {};
