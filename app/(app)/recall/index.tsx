import { isManager } from '@lidmark/domain';
import { AccessGuard } from '../../../src/components/app/AccessGuard';
import { RecallSearchScreen } from '../../../src/components/recall/RecallSearchScreen';

export default function RecallRoute() {
  return (
    <AccessGuard isAllowed={isManager}>
      <RecallSearchScreen />
    </AccessGuard>
  );
}
