import type { apiRoutes } from '@lidmark/domain';
import { authHandlers } from './auth/handlers';
import { batchHandlers } from './batches/handlers';
import { catalogImportHandlers } from './catalogImport/handlers';
import type { RouteHandlers } from './http/routeTypes';
import { overviewHandlers } from './overview/handlers';
import { recallHandlers } from './recall/handlers';
import { recordHandlers } from './records/handlers';
import { reportHandlers } from './reports/handlers';
import { shoppingHandlers } from './shopping/handlers';
import { siteHandlers } from './sites/handlers';
import { syncHandlers } from './sync/handlers';
import { teamHandlers } from './team/handlers';

/** A route of `apiRoutes` without a handler here fails the typecheck. */
export const routeHandlers: RouteHandlers<typeof apiRoutes> = {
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
