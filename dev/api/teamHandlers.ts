import type { teamRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const teamHandlers: FakeHandlers<typeof teamRoutes> = {};
