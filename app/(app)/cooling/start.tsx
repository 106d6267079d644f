import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StartCoolingForm } from '../../../src/components/cooling/StartCoolingForm';
import { useCoolingProgress } from '../../../src/hooks/useCoolingProgress';
import { useRow } from '../../../src/hooks/useRows';

export default function StartCoolingScreen() {
  const { batchId } = useLocalSearchParams<{ batchId?: string }>();
  const batch = useRow('batches', batchId);
  const coolingProgress = useCoolingProgress();
  // Read once, so that the log which this form starts does not redirect it.
  const [runningLog] = useState(
    () => coolingProgress.find(({ log }) => log.batchId === batchId)?.log,
  );

  if (runningLog) return <Redirect href={`/cooling/${runningLog.id}`} />;
  return <StartCoolingForm batch={batch} />;
}
