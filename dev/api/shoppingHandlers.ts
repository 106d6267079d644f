import type { shoppingRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const shoppingHandlers: FakeHandlers<typeof shoppingRoutes> = {};
