import { unwrapQueryError } from '../database/databaseErrors';

export function exitWithError(error: unknown): never {
  const cause = unwrapQueryError(error);
  // A refused connection to a host name with several addresses is an AggregateError.
  const causes: unknown[] = cause instanceof AggregateError ? cause.errors : [cause];
  for (const item of causes) {
    process.stderr.write(`${item instanceof Error ? item.message : String(item)}\n`);
  }
  process.exit(1);
}
