import { DomainError } from '@lidmark/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/databaseErrors';

const MAX_MESSAGE_LENGTH = 500;

/** A validation message grows with the number of invalid fields in the request. */
export function truncateMessage(message: string): string {
  return message.slice(0, MAX_MESSAGE_LENGTH);
}

function toDomainError(error: FastifyError, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new DomainError('payload_too_large', `Request body exceeds the limit of ${limit} bytes`);
  }
  if (error.statusCode === 415) {
    const message = `Content type ${request.headers['content-type']} is not accepted by this route`;
    return new DomainError('unsupported_media_type', message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError('invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new DomainError('unavailable', 'The database is unavailable');
  }
  return new DomainError('server_error', `Request ${request.id} failed; see the server log`);
}

/** Answers every error as `{ code, message }`. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message } = toDomainError(error, request);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  reply
    .status(status)
    .type('application/json')
    .removeHeader('content-disposition')
    .send({ code, message: truncateMessage(message) });
}
