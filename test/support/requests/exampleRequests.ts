import { generateId, type RouteName } from '@lidmark/domain';
import { PAYLOAD_BUILDERS } from './examplePayloads';
import { ROUTE_INPUT_BUILDERS } from './exampleRouteInputs';
import type { RawRequest } from './sendRequest';
import type { SiteFixture } from './siteFixture';

export { CATALOG_CSV_HEADER } from './exampleRouteInputs';

export const ROUTE_NAMES = Object.keys(ROUTE_INPUT_BUILDERS) as RouteName[];

/** Every mutation type, and the `type/variant` names of payloads that have their own rule. */
export const MUTATION_EXAMPLE_NAMES = Object.keys(PAYLOAD_BUILDERS);

export async function buildExampleMutation(name: string, fixture: SiteFixture) {
  const payload: unknown = await PAYLOAD_BUILDERS[name as keyof typeof PAYLOAD_BUILDERS](fixture);
  const [type] = name.split('/');
  return { id: generateId(), type, siteId: fixture.site.id, occurredAt: Date.now(), payload };
}

export function buildPush(mutations: unknown[]): RawRequest {
  return { route: 'pushMutations', body: { mutations } };
}

/** Returns a valid call of the route `name`, or a push of the example mutation `name`. */
export async function buildExampleRequest(name: string, fixture: SiteFixture): Promise<RawRequest> {
  const route = ROUTE_NAMES.find((routeName) => routeName === name);
  if (route) return { route, ...(await ROUTE_INPUT_BUILDERS[route](fixture)) };
  return buildPush([await buildExampleMutation(name, fixture)]);
}
