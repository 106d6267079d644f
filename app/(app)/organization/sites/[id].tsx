import { isAdministrator } from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { SiteForm } from '../../../../src/components/organization/SiteForm';
import { useAccount } from '../../../../src/hooks/useSession';

export default function EditSiteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const site = useAccount().sites.find((candidate) => candidate.id === id);
  return (
    <AccessGuard isAllowed={(user) => isAdministrator(user) && site !== undefined}>
      <SiteForm site={site} />
    </AccessGuard>
  );
}
