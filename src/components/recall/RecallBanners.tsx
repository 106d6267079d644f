import { formatCount } from '@lidmark/domain';
import { router } from 'expo-router';
import { useSite } from '../../hooks/useSession';
import { NetworkError } from '../../services/api/Api';
import { describeError } from '../../utils/describeError';
import { AlertBanner } from '../ui';

interface RecallBannersProps {
  searchError: unknown;
  pendingCount: number;
  rejectedCount: number;
  onRetry: () => Promise<void>;
}

/** Says what the list may be missing, and which discards the server does not have. */
export function RecallBanners(props: RecallBannersProps) {
  const { searchError, pendingCount, rejectedCount, onRetry } = props;
  const site = useSite();
  const cause = searchError instanceof NetworkError ? 'No connection.' : describeError(searchError);
  return (
    <>
      {searchError !== null && (
        <AlertBanner
          tone="warning"
          icon="cloud-offline"
          title="This list may be incomplete"
          message={`${cause} This phone can search only open and recent batches at ${site.name}.`}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {pendingCount > 0 && (
        <AlertBanner
          tone="warning"
          icon="cloud-upload"
          title={`${formatCount(pendingCount, 'discard has', 'discards have')} not reached the server`}
          message="Other phones still show this food as in stock, so tell the kitchen now. Sending carries on by itself."
        />
      )}
      {rejectedCount > 0 && (
        <AlertBanner
          title={`${formatCount(rejectedCount, 'discard was', 'discards were')} not saved`}
          action={{ label: 'See why', onPress: () => router.navigate('/sync') }}
        />
      )}
    </>
  );
}
