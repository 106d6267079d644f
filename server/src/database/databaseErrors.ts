import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and socket errors.
const UNAVAILABLE_CODE = /^(08|53|57)...$|^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)$/;
// node-postgres gives these errors no code.
const UNAVAILABLE_MESSAGE = /^Connection terminated|^timeout exceeded when|is not queryable$/;

/** Removes Drizzle's wrapper, whose message holds the query's parameter values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  // PostgreSQL reports every refused or terminated connection with this severity.
  if (cause instanceof DatabaseError && cause.severity === 'FATAL') return true;
  const { code = '', message = '' } = (cause ?? {}) as NodeJS.ErrnoException;
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.constraint === constraintName;
}
