import type { Readable } from 'node:stream';
import type { RouteDefinition } from '@lidmark/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import type { Authentication } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';

export interface PublicContext extends ServerDependencies {
  /** The server time at which the request arrived. */
  now: number;
  clientAddress: string;
  log: FastifyBaseLogger;
}

export interface UserContext extends PublicContext, Authentication {}

/** What the handler of a `download` route returns. */
export interface Download {
  content: Uint8Array | Readable;
  fileName: string;
}

type RouteHandler<Route extends RouteDefinition> = (
  input: { [Part in keyof Route & ('params' | 'query' | 'body')]: z.output<Route[Part]> },
  context: Route['access'] extends 'public' ? PublicContext : UserContext,
) => Promise<Route extends { download: object } ? Download : z.output<Route['response']>>;

/** One handler for each route of a route group. */
export type RouteHandlers<Routes extends Record<string, RouteDefinition>> = {
  [Name in keyof Routes]: RouteHandler<Routes[Name]>;
};
