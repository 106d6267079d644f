import { readFileSync } from 'node:fs';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { DomainError, LIMITS } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerConfig } from './config';
import type { ServerDependencies } from './dependencies';
import { handleError } from './http/errorHandler';
import { logSerializers } from './http/logSerializers';
import { transformRouteSchema } from './http/openApi';
import { registerRoutes } from './http/registerRoutes';

// Long enough for a photo upload on a weak connection.
const REQUEST_TIMEOUT_MS = 120_000;
// Frees the export of a client that has stopped reading without closing its connection.
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;
const CORS_MAX_AGE_SECONDS = 3600;

function createFastify({ tls, tlsProxyAddresses, logLevel }: ServerConfig): FastifyInstance {
  return fastify({
    https: tls && { cert: readFileSync(tls.certificateFile), key: readFileSync(tls.keyFile) },
    trustProxy: tlsProxyAddresses.length > 0 && tlsProxyAddresses,
    logger: { level: logLevel, serializers: logSerializers },
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    // The default refuses the whole body, so one mutation with such a key would block its push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: handleError,
    // Requests that arrive during shutdown are served: Fastify's own 503 body has no error code.
    return503OnClosing: false,
  });
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, database } = dependencies;
  const server = createFastify(config);

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(async ({ method, url }) => {
    throw new DomainError('not_found', `Route ${method} ${url} does not exist`);
  });

  await server.register(helmet);
  if (config.corsOrigins.length > 0) {
    await server.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PATCH'],
      maxAge: CORS_MAX_AGE_SECONDS,
    });
  }
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lidmark API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: transformRouteSchema,
  });

  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
  // A load balancer polls these two routes, so they are not logged.
  server.get(
    '/health',
    { logLevel: 'silent', schema: { summary: 'Check that the process runs' } },
    async () => ({ status: 'ok' }),
  );
  server.get(
    '/ready',
    { logLevel: 'silent', schema: { summary: 'Check that the database answers' } },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );
  registerRoutes(server, dependencies);
  return server;
}
