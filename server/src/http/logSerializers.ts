import type { FastifyRequest } from 'fastify';
import { unwrapQueryError } from '../database/databaseErrors';

// An SMTP server's refusal quotes the recipient. Excluding `/` keeps scoped package paths intact.
const EMAIL_ADDRESS = /[^\s<>/@]{1,64}@[^\s<>/@]+/g;

function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS, '[address]');
}

/** Leaves out headers, query strings, query parameters, row details and e-mail addresses. */
export const logSerializers = {
  req: ({ method, url }: FastifyRequest) => ({ method, url: url.split('?')[0] }),
  err(error: Error) {
    const cause = (unwrapQueryError(error) ?? {}) as Partial<NodeJS.ErrnoException>;
    const { name = 'Error', code, message = '', stack = '' } = cause;
    return {
      type: name,
      code,
      message: redactEmailAddresses(message),
      stack: redactEmailAddresses(stack),
    };
  },
};
