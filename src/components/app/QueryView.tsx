import type { ReactNode } from 'react';
import { NetworkError } from '../../services/api/Api';
import { describeError } from '../../utils/describeError';
import { ErrorView, LoadingPlaceholder } from '../ui';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Says what needs the server, such as "Reports need a connection". */
  offlineTitle: string;
  children: (data: Data) => ReactNode;
}

/** The loading, offline and error states of a read that needs the server. */
export function QueryView<Data>({ query, offlineTitle, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingPlaceholder />;
  return (
    <ErrorView
      title={query.error instanceof NetworkError ? offlineTitle : undefined}
      message={describeError(query.error)}
      onRetry={query.refetch}
    />
  );
}
