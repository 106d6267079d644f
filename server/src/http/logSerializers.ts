import type { FastifyRequest } from 'fastify';
import { unwrapQueryError } from '../database/databaseErrors';

/** Leaves out headers, query strings, query parameters and PostgreSQL's row details. */
export const logSerializers = {
  req: ({ method, url }: FastifyRequest) => ({ method, url: url.split('?')[0] }),
  err(error: Error) {
    const cause = (unwrapQueryError(error) ?? {}) as Partial<NodeJS.ErrnoException>;
    const { name = 'Error', code, message = '', stack = '' } = cause;
    return { type: name, code, message, stack };
  },
};
