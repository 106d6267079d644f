import type { batchRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const batchHandlers: FakeHandlers<typeof batchRoutes> = {};
