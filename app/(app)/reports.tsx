import { hasPermission } from '@lidmark/domain';
import { AccessGuard } from '../../src/components/app/AccessGuard';
import { ReportsScreen } from '../../src/components/reports/ReportsScreen';

export default function ReportsRoute() {
  return (
    <AccessGuard isAllowed={(user) => hasPermission(user, 'exportReports')}>
      <ReportsScreen />
    </AccessGuard>
  );
}
