import type { syncRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';

export const syncHandlers: RouteHandlers<typeof syncRoutes> = {
  pullChanges: ({ query }, context) => pullChanges(context, query),
  pushMutations: ({ body }, context) => pushMutations(context, body),
};
