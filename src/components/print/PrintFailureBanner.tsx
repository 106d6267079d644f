import { countCopies, formatCount } from '@lidmark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useFailedLabels } from '../../hooks/useFailedLabels';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { useRow } from '../../hooks/useRows';
import { useSite } from '../../hooks/useSession';
import { describePrinterFault } from '../../services/printer/describePrinterFault';
import { sizes, spacing } from '../../theme';
import { showToast } from '../../utils/showToast';
import { AlertBanner, Button, Card } from '../ui';
import { PrintProgress } from './PrintProgress';

const UNFINISHED_TITLE = 'Printing didn’t finish';

export function PrintFailureBanner() {
  const { print } = useAppRuntime();
  const siteId = useSite().id;
  const printLabels = usePrintLabels();
  const labels = useFailedLabels();
  const fault = useStore(print, (state) => state.failureFault);
  const firstBatch = useRow('batches', labels[0]?.batchId);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLabels() {
    setIsRetrying(true);
    const { isPrinted, writtenCount } = await printLabels({ labels });
    setIsRetrying(false);
    if (isPrinted) showToast({ message: `${formatCount(writtenCount, 'label')} printed` });
  }

  function dismissFailure() {
    print.getState().dismissFailure(siteId);
    showToast({ message: 'You can print labels later from the batch in Stock', tone: 'neutral' });
  }

  if (isRetrying) {
    return (
      <View style={styles.frame}>
        <Card>
          <PrintProgress />
        </Card>
      </View>
    );
  }
  if (!firstBatch) return null;

  const otherCount = new Set(labels.map(({ batchId }) => batchId)).size - 1;
  const names = firstBatch.itemNameSnapshot + (otherCount > 0 ? ` and ${otherCount} more` : '');
  const labelCount = formatCount(countCopies(labels), 'label');
  const message = labels.some(({ isInterrupted }) => isInterrupted)
    ? `${names} saved. Some labels may have come out. Retry prints ${labelCount}.`
    : `${names} saved, ${labelCount} still to print.`;
  return (
    <View style={styles.frame}>
      <AlertBanner
        icon="print"
        title={fault ? describePrinterFault(fault) : UNFINISHED_TITLE}
        message={message}
      >
        <View style={styles.actions}>
          <Button
            label="Dismiss"
            variant="secondary"
            isCompact
            onPress={dismissFailure}
            style={styles.action}
          />
          <Button label="Retry" isCompact onPress={retryLabels} style={styles.action} />
        </View>
      </AlertBanner>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
