import { AllergenMatrixScreen } from '../../src/components/allergenMatrix/AllergenMatrixScreen';

export default function AllergenMatrixRoute() {
  return <AllergenMatrixScreen />;
}
