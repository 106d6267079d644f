import { isManager, recallSearchSchema } from '@lidmark/domain';
import { Redirect, useRoute } from 'expo-router';
import { useMemo } from 'react';
import { AccessGuard } from '../../../src/components/app/AccessGuard';
import { RecallResultsScreen } from '../../../src/components/recall/RecallResultsScreen';

export default function RecallResultsRoute() {
  // useLocalSearchParams decodes a second time, which would turn the code `A%41` into `AA`.
  const { params } = useRoute();
  const search = useMemo(() => recallSearchSchema.safeParse(params).data, [params]);
  if (!search) return <Redirect href="/recall" />;
  return (
    <AccessGuard isAllowed={isManager}>
      <RecallResultsScreen search={search} />
    </AccessGuard>
  );
}
