import {
  assertPhotoSite,
  assertValidPhoto,
  compareByTimeAndId,
  DomainError,
  getOriginalRecordId,
  paginateRecords,
  type recordRoutes,
  type SafetyRecord,
} from '@lidmark/domain';
import type { FakeHandlers, UserContext } from './handlerTypes';

function listSiteRecords({ database, user }: UserContext, siteId: string): SafetyRecord[] {
  database.requireSite(user, siteId);
  return [...database.rows.records.values()]
    .filter((record) => record.siteId === siteId)
    .sort(compareByTimeAndId);
}

export const recordHandlers: FakeHandlers<typeof recordRoutes> = {
  listRecords(context, { query: { siteId, from, to, afterId = '', limit } }) {
    const records = listSiteRecords(context, siteId);
    const rows = records.filter(
      ({ id, at, correctsId }) =>
        correctsId === null && at < to && (at > from || (at === from && id > afterId)),
    );
    const { originals, nextPage } = paginateRecords(rows, limit);
    const corrections = records.filter(({ correctsId }) =>
      originals.some(({ id }) => id === correctsId),
    );
    return { records: [...originals, ...corrections], nextPage };
  },

  getRecord(context, { params, query }) {
    const records = listSiteRecords(context, query.siteId);
    const record = records.find(({ id }) => id === params.id);
    if (!record) throw new DomainError('not_found', `Record ${params.id} does not exist`);
    const originalId = getOriginalRecordId(record);
    return { records: records.filter((version) => getOriginalRecordId(version) === originalId) };
  },

  uploadPhoto({ database, user }, { query: { id, siteId }, body }) {
    database.requireSite(user, siteId);
    assertValidPhoto(body);
    if (!database.photos.has(id)) database.photos.set(id, { siteId, bytes: body });
    assertPhotoSite(id, database.photos.get(id)?.siteId, siteId);
    return {};
  },

  getPhoto({ database, user }, { params }) {
    const photo = database.photos.get(params.id);
    const sites = database.listAccessibleSites(user);
    if (!photo || !sites.some(({ id }) => id === photo.siteId)) {
      throw new DomainError('not_found', `Photo ${params.id} does not exist`);
    }
    return photo.bytes;
  },
};
