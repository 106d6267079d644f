import type { recordRoutes } from '@lidmark/domain';
import type { RouteHandlers } from '../http/routeTypes';
import { getAccessibleSite } from '../sites/siteAccess';
import { insertPhoto, readPhoto } from './photos';
import { readRecordPage, readRecordVersions } from './recordHistory';

export const recordHandlers: RouteHandlers<typeof recordRoutes> = {
  async listRecords({ query }, context) {
    await getAccessibleSite(context, query.siteId);
    return readRecordPage(context.database, query);
  },

  async getRecord({ params, query }, context) {
    await getAccessibleSite(context, query.siteId);
    return { records: await readRecordVersions(context.database, query.siteId, params.id) };
  },

  async uploadPhoto({ query, body }, context) {
    await getAccessibleSite(context, query.siteId);
    await insertPhoto(context, { ...query, bytes: body });
    return {};
  },

  async getPhoto({ params }, context) {
    return { content: await readPhoto(context, params.id), fileName: `${params.id}.jpg` };
  },
};
