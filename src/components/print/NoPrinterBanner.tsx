import { router } from 'expo-router';
import { AlertBanner } from '../ui';

export function NoPrinterBanner() {
  return (
    <AlertBanner
      tone="warning"
      icon="print"
      title="No printer set up"
      message="Enter the label printer’s address to start printing."
      action={{ label: 'Printer Settings', onPress: () => router.navigate('/printer') }}
    />
  );
}
