import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RunEditor } from '../../../src/components/prepRun/RunEditor';
import { UnavailableScreen } from '../../../src/components/ui';
import { useRow } from '../../../src/hooks/useRows';

export default function SavedPrepRunScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The run as it was opened: someone else's edit or deletion must not drop the user's input.
  const [run] = useState(useRow('prepRuns', id));
  if (run && !run.deleted) return <RunEditor initialRun={run} />;
  return (
    <UnavailableScreen
      title="This run isn’t here"
      message="It may have been deleted, or belong to another site."
    />
  );
}
