import { isManager, recallSearchSchema } from '@lidmark/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { AccessGuard } from '../../../src/components/app/AccessGuard';
import { RecallResultsScreen } from '../../../src/components/recall/RecallResultsScreen';

export default function RecallResultsRoute() {
  const { field, text } = useLocalSearchParams();
  const search = useMemo(() => recallSearchSchema.safeParse({ field, text }).data, [field, text]);
  if (!search) return <Redirect href="/recall" />;
  return (
    <AccessGuard isAllowed={isManager}>
      <RecallResultsScreen search={search} />
    </AccessGuard>
  );
}
