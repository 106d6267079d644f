import {
  apiRoutes,
  idSchema,
  MUTATION_TYPES,
  mutationDefinitions,
  type RouteDefinition,
} from '@lidmark/domain';
import { z } from 'zod';
import { listFields } from './fieldPaths';
import type { Outcome, RawRequest } from './sendRequest';
import type { RowIds } from './siteFixture';

/** The row that a field refers to, when the field is not named like the fixture's id. */
const ROW_BY_FIELD: Record<string, keyof RowIds> = {
  siteIds: 'siteId',
  catalogSourceSiteId: 'siteId',
  parentId: 'batchId',
  correctsId: 'recordId',
  knownEventIds: 'eventId',
  knownRevisionId: 'revisionId',
  afterId: 'recordId',
  'getRecord id': 'recordId',
  'getPhoto id': 'photoId',
  'uploadPhoto id': 'photoId',
  'searchRecall beforeId': 'batchId',
  'listPurchaseHistory beforeId': 'listId',
  'applyCatalogImport digest': 'itemId',
  'shoppingLine.add id': 'lineId',
};

/** A foreign site is `site_forbidden` and any other foreign row `not_found`, except for these. */
const OUTCOME_BY_FIELD: Record<string, Outcome> = {
  'uploadPhoto id': 'already_exists',
  'applyCatalogImport digest': 'catalog_changed',
  // The batch id is derived from the line id, so neither can be replaced alone.
  'batch.receive/shoppingLine batchId': 'invalid_request',
  'batch.receive/shoppingLine lineId': 'invalid_request',
  // Page cursors are only compared.
  afterId: 'ok',
  beforeId: 'ok',
  // These ids are looked up only inside their own batch, schedule or list.
  knownEventIds: 'ok',
  knownRevisionId: 'ok',
  'shoppingLine.add id': 'ok',
  'shoppingLine.remove lineId': 'ok',
  // A photo may be uploaded after its record. Reading it checks the photo's own site.
  photoId: 'ok',
};

/** Lists the ids in the request of example `name`, with the outcome for a foreign id in each. */
export function listIdFields(name: string, request: RawRequest) {
  return listFields(request)
    .filter(({ value }) => idSchema.safeParse(value).success)
    .map(({ path }) => {
      const keys = path.filter((key) => !/^\d+$/.test(key));
      const fieldName = keys.at(-1) ?? '';
      const payloadIndex = keys.indexOf('payload');
      const key = `${payloadIndex === -1 ? request.route : name} ${fieldName}`;
      const rowKey = ROW_BY_FIELD[key] ?? ROW_BY_FIELD[fieldName] ?? (fieldName as keyof RowIds);
      const defaultOutcome = rowKey === 'siteId' ? 'site_forbidden' : 'not_found';
      const expectedOutcome =
        OUTCOME_BY_FIELD[key] ?? OUTCOME_BY_FIELD[fieldName] ?? defaultOutcome;
      const label = keys.slice(Math.max(payloadIndex, 0)).join('.');
      return { path, label, rowKey, expectedOutcome };
    });
}

function listSchemaIds(owner: string, parts: Record<string, z.ZodType | undefined>): string[] {
  return Object.entries(parts).flatMap(([partName, schema]) =>
    listFields(schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))
      .filter(({ path, value }) => path.at(-1) === 'pattern' && String(value).includes('{12}'))
      .map(({ path }) => path.filter((_, index) => path[index - 1] === 'properties'))
      .map((keys) => `${owner} ${[partName, ...keys].join('.')}`),
  );
}

/** Lists every UUID field that a route or a mutation type declares, as `owner part.field`. */
export function listDeclaredIdFields(): string[] {
  return [
    ...Object.entries<RouteDefinition>(apiRoutes).flatMap(([name, { params, query, body }]) =>
      listSchemaIds(name, { params, query, body }),
    ),
    ...MUTATION_TYPES.flatMap((type) =>
      listSchemaIds(type, { payload: mutationDefinitions[type].payload }),
    ),
  ];
}
