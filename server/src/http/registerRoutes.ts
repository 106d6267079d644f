import {
  apiRoutes,
  DomainError,
  errorBodySchema,
  type RouteDefinition,
  type RouteName,
} from '@lidmark/domain';
import type { FastifyInstance, FastifyReply, FastifySchema } from 'fastify';
import { authenticateRequest, type Authentication } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';
import { routeHandlers } from '../routeHandlers';
import type { Download, PublicContext } from './routeTypes';

declare module 'fastify' {
  interface FastifyRequest {
    authentication: Authentication | null;
  }
}

/** A handler with its route's types erased. `RouteHandlers` checks them where it is declared. */
type UntypedHandler = (input: unknown, context: PublicContext) => Promise<unknown>;

function buildRouteSchema(name: RouteName, route: RouteDefinition): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response, '4xx': errorBodySchema },
  };
}

function sendDownload(reply: FastifyReply, contentType: string, { content, fileName }: Download) {
  const safeFileName = fileName.replace(/[^\w.-]+/g, '-');
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${safeFileName}"`)
    .send(content);
}

function registerRoute(scope: FastifyInstance, name: RouteName, dependencies: ServerDependencies) {
  const route: RouteDefinition = apiRoutes[name];
  const handleRequest = routeHandlers[name] as UntypedHandler;

  if (route.upload) {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(route.upload.contentType, { parseAs: 'buffer' }, (_, body, done) =>
      done(null, body),
    );
  }
  // Pulled rows come from an explicit column list, and validating thousands again is slow.
  if (name === 'pullChanges') scope.setSerializerCompiler(() => (data) => JSON.stringify(data));

  scope.route({
    method: route.method,
    url: route.path,
    schema: buildRouteSchema(name, route),
    bodyLimit: route.upload?.maxBytes,
    // Authentication precedes body parsing, so an anonymous upload is never buffered.
    async onRequest(request) {
      if (route.access === 'public') return;
      request.authentication = await authenticateRequest(
        dependencies,
        request.headers.authorization,
      );
      const { user } = request.authentication;
      if (route.access === 'user' && user.mustChangePassword) {
        throw new DomainError('password_change_required', `User ${user.id} must change password`);
      }
    },
    async handler({ params, query, body, authentication, ip, log }, reply) {
      const now = dependencies.clock.getCurrentTime();
      const context = { ...dependencies, ...authentication, now, clientAddress: ip, log };
      const output = await handleRequest({ params, query, body }, context);
      reply.header('cache-control', 'no-store');
      if (!route.download) return output;
      return sendDownload(reply, route.download.contentType, output as Download);
    },
  });
}

/** Registers every route of `apiRoutes`, each in its own scope for its own body parser. */
export function registerRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  server.decorateRequest('authentication', null);
  for (const name of Object.keys(apiRoutes) as RouteName[]) {
    server.register(async (scope) => registerRoute(scope, name, dependencies));
  }
}
