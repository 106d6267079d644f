import { AccessGuard } from '../../src/components/app/AccessGuard';
import { SiteOverviewView } from '../../src/components/overview/SiteOverviewView';
import { useAccount } from '../../src/hooks/useSession';

export default function SiteOverviewScreen() {
  const { sites } = useAccount();
  return (
    <AccessGuard isAllowed={() => sites.length > 1}>
      <SiteOverviewView />
    </AccessGuard>
  );
}
