import { isAdministrator } from '@lidmark/domain';
import { AccessGuard } from '../../../../src/components/app/AccessGuard';
import { SiteForm } from '../../../../src/components/organization/SiteForm';

export default function AddSiteScreen() {
  return (
    <AccessGuard isAllowed={isAdministrator}>
      <SiteForm />
    </AccessGuard>
  );
}
