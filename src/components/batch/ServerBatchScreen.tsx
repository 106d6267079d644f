import { hasErrorCode, isBatchOpen } from '@lidmark/domain';
import { useEffect } from 'react';
import { useRouteQuery } from '../../hooks/useApi';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAccount, useSite } from '../../hooks/useSession';
import { runAction } from '../../utils/runAction';
import { QueryView } from '../app/QueryView';
import { AlertBanner, Button, ScreenLayout, UnavailableScreen } from '../ui';
import { BatchBody } from './BatchBody';

/** A read-only batch outside the replica: an old one, one of another site, or one not yet pulled. */
export function ServerBatchScreen({ batchId }: { batchId: string }) {
  const { session, syncNow } = useAppRuntime();
  const currentSite = useSite();
  const query = useRouteQuery('getBatch', { params: { batchId } });
  const batch = query.data?.batch;
  const site = useAccount().sites.find(({ id }) => id === batch?.siteId) ?? currentSite;
  const isElsewhere = site.id !== currentSite.id;
  const isOpen = batch !== undefined && isBatchOpen(batch);

  // The pull brings the batch into the replica, and with it the actions.
  useEffect(() => {
    if (isOpen && !isElsewhere) void syncNow();
  }, [isOpen, isElsewhere, syncNow]);

  if (hasErrorCode(query.error, 'not_found', 'invalid_request')) {
    return (
      <UnavailableScreen
        screenTitle="Batch"
        title="Batch not found"
        message="It was never saved, or it belongs to a site that you don’t work at."
      />
    );
  }

  const switchButton = (
    <Button
      label={`Switch to ${site.name}`}
      icon="swap-horizontal"
      onPress={() => runAction(() => session.getState().selectSite(site.id))}
    />
  );

  return (
    <ScreenLayout title="Batch" onRefresh={query.refetch} footer={isElsewhere && switchButton}>
      <QueryView query={query} offlineTitle="This batch couldn’t be checked">
        {(data) => (
          <>
            {isElsewhere && (
              <AlertBanner
                tone="neutral"
                icon="storefront"
                title={`This batch belongs to ${site.name}`}
                message={isOpen ? 'Switch site to use, discard or relabel it.' : undefined}
              />
            )}
            <BatchBody {...data} zone={site} canPrint={false} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
