import { getSiteTimeOfDay } from '@lidmark/domain';
import { router } from 'expo-router';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useAccount, useSite } from '../../hooks/useSession';
import { useSiteOverview } from '../../hooks/useSiteOverview';
import { NetworkError } from '../../services/api/Api';
import { formatRelativeDay } from '../../utils/formatTime';
import { runAction } from '../../utils/runAction';
import { QueryView } from '../app/QueryView';
import { AlertBanner, AppText, ScreenLayout } from '../ui';
import { SiteStatusCard } from './SiteStatusCard';

export function SiteOverviewView() {
  const { session } = useAppRuntime();
  const { sites } = useAccount();
  const currentSite = useSite();
  const now = useNow();
  const query = useSiteOverview();
  const isOffline = query.error instanceof NetworkError;

  function formatInstant(instant: number): string {
    return `${formatRelativeDay(instant, now, currentSite)} at ${getSiteTimeOfDay(instant, currentSite)}`;
  }

  function openSite(siteId: string) {
    router.dismissTo('/');
    void runAction(() => session.getState().selectSite(siteId));
  }

  return (
    <ScreenLayout title="Site overview" onRefresh={query.refetch}>
      <QueryView query={query} offlineTitle="The site overview needs a connection">
        {({ generatedAt, sites: statuses }) => (
          <>
            {query.error ? (
              <AlertBanner
                tone="warning"
                icon="cloud-offline-outline"
                title={isOffline ? 'No connection' : 'Couldn’t update'}
                message={`These figures are from ${formatInstant(generatedAt)}.`}
                action={{ label: 'Retry', onPress: query.refetch }}
              />
            ) : (
              <AppText variant="caption" color="textSecondary">
                {`Worst first · updated ${formatInstant(generatedAt)}`}
              </AppText>
            )}
            {statuses.map((status) => {
              // A stored overview can list a site that the user has since left.
              const site = sites.find(({ id }) => id === status.siteId);
              return (
                site && (
                  <SiteStatusCard
                    key={site.id}
                    name={site.name}
                    status={status}
                    isCurrent={site.id === currentSite.id}
                    onOpen={() => openSite(site.id)}
                  />
                )
              );
            })}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
