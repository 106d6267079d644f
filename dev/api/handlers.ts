import type { apiRoutes } from '@lidmark/domain';
import { authHandlers } from './authHandlers';
import { batchHandlers } from './batchHandlers';
import { catalogImportHandlers } from './catalogImportHandlers';
import type { FakeHandlers } from './handlerTypes';
import { overviewHandlers } from './overviewHandlers';
import { recallHandlers } from './recallHandlers';
import { recordHandlers } from './recordHandlers';
import { reportHandlers } from './reportHandlers';
import { shoppingHandlers } from './shoppingHandlers';
import { siteHandlers } from './siteHandlers';
import { syncHandlers } from './syncHandlers';
import { teamHandlers } from './teamHandlers';

export const fakeHandlers: FakeHandlers<typeof apiRoutes> = {
  ...authHandlers,
  ...batchHandlers,
  ...catalogImportHandlers,
  ...overviewHandlers,
  ...recallHandlers,
  ...recordHandlers,
  ...reportHandlers,
  ...shoppingHandlers,
  ...siteHandlers,
  ...syncHandlers,
  ...teamHandlers,
};
