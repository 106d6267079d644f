import type { siteRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const siteHandlers: FakeHandlers<typeof siteRoutes> = {};
