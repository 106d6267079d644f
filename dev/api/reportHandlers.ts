import type { reportRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const reportHandlers: FakeHandlers<typeof reportRoutes> = {};
