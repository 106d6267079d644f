import { ScanScreen } from '../../../src/components/scan/ScanScreen';

export default function ScanRoute() {
  return <ScanScreen />;
}
