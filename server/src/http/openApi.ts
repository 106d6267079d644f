import {
  apiRoutes,
  errorBodySchema,
  idSchema,
  LIMITS,
  MUTATION_TYPES,
  mutationDefinitions,
  timestampSchema,
  type RouteDefinition,
  type RouteName,
} from '@lidmark/domain';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const fileSchema = z.string().meta({ format: 'binary' });

const mutationSchemas = MUTATION_TYPES.map((type) =>
  z
    .object({
      id: idSchema,
      type: z.literal(type),
      siteId: idSchema,
      occurredAt: timestampSchema,
      payload: mutationDefinitions[type].payload,
    })
    .meta({ title: type }),
);

/** The route itself validates only the ids, so that a malformed mutation is rejected alone. */
const pushBodySchema = apiRoutes.pushMutations.body.extend({
  mutations: z.array(z.union(mutationSchemas)).max(LIMITS.mutationsPerPush),
});

/** Returns the parts of a route's schema that the document describes in more detail. */
function describeRoute(name: RouteName): FastifySchema {
  const { upload, download }: RouteDefinition = apiRoutes[name];
  if (name === 'pushMutations') return { body: pushBodySchema };
  if (upload) return { body: fileSchema, consumes: [upload.contentType] };
  if (!download) return {};
  const file = {
    description: 'The file',
    content: { [download.contentType]: { schema: fileSchema } },
  };
  return { response: { 200: file, '4xx': errorBodySchema } };
}

/** Converts a route's zod schemas for /openapi.json. */
export const transformRouteSchema: typeof jsonSchemaTransform = (document) => {
  const name = document.schema?.operationId as RouteName | undefined;
  const schema = name ? { ...document.schema, ...describeRoute(name) } : document.schema;
  return jsonSchemaTransform({ ...document, schema });
};
