import { useLocalSearchParams } from 'expo-router';
import { ReplicaBatchScreen } from '../../../src/components/batch/ReplicaBatchScreen';
import { ServerBatchScreen } from '../../../src/components/batch/ServerBatchScreen';
import { useRow } from '../../../src/hooks/useRows';

export default function BatchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const batch = useRow('batches', id);
  const item = useRow('items', batch?.itemId);
  if (!batch || !item) return <ServerBatchScreen batchId={id} />;
  return <ReplicaBatchScreen key={id} batch={batch} item={item} />;
}
