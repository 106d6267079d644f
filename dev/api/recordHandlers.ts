import type { recordRoutes } from '@lidmark/domain';
import type { FakeHandlers } from './handlerTypes';

export const recordHandlers: FakeHandlers<typeof recordRoutes> = {};
