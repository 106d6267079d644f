import type { recallRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const recallHandlers: FakeHandlers<typeof recallRoutes> = {};
