import { useLocalSearchParams } from 'expo-router';
import { AllergenWarningsScreen } from '../../src/components/batch/AllergenWarningsScreen';

export default function AllergenWarningsRoute() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return <AllergenWarningsScreen itemId={itemId} />;
}
