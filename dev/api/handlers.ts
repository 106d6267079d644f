import type { apiRoutes } from '@lidmark/domain';
import { authHandlers } from './authHandlers';
import type { FakeHandlers } from './handlerTypes';
import { syncHandlers } from './syncHandlers';

export const fakeHandlers: FakeHandlers<typeof apiRoutes> = {
  ...authHandlers,
  ...syncHandlers,
};
