import {
  BATCH_STAGES,
  hasFailedCooling,
  listBatchActions,
  type BatchAction,
  type BatchWithItem,
} from '@lidmark/domain';
import { useState } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBatchActions } from '../../hooks/useBatchActions';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { useSite, useUser } from '../../hooks/useSession';
import { ScreenLayout } from '../ui';
import { BatchBody } from './BatchBody';
import { BatchFooter } from './BatchFooter';
import { DiscardSheet } from './DiscardSheet';
import { MarkUsedSheet } from './MarkUsedSheet';
import { MoreActionsSheet } from './MoreActionsSheet';
import { ReprintSheet } from './ReprintSheet';
import { StageSheet } from './StageSheet';

/** A batch that this device holds, with every action that its state allows. */
export function ReplicaBatchScreen({ batch, item }: BatchWithItem) {
  const { syncNow } = useAppRuntime();
  const site = useSite();
  const coolingLogs = useRows('coolingLogs');
  const actions = listBatchActions(batch, item, useUser(), useNow());
  const isActive = actions.includes('use');
  const [selection, setSelection] = useState<BatchAction | 'more' | null>(null);
  const closeSheet = () => setSelection(null);
  const { markUsed, discardAmount, printSuccessor } = useBatchActions({ batch, item }, closeSheet);

  // A sheet closes by itself when the batch expires or another device closes it.
  const openAction = actions.find((action) => action === selection);
  const stage = BATCH_STAGES.find((candidate) => candidate === openAction);
  const sheetProps = { batch, item, onClose: closeSheet };

  return (
    <ScreenLayout
      title="Batch"
      onRefresh={syncNow}
      footer={
        actions.length > 0 && (
          <BatchFooter batch={batch} actions={actions} onSelect={setSelection} />
        )
      }
    >
      <BatchBody
        batch={batch}
        item={item}
        isCoolingFailed={hasFailedCooling(batch, coolingLogs.values())}
        zone={site}
        canPrint
      />
      {openAction === 'use' && <MarkUsedSheet {...sheetProps} onConfirm={markUsed} />}
      {openAction === 'discard' && (
        <DiscardSheet {...sheetProps} isExpired={!isActive} onConfirm={discardAmount} />
      )}
      {openAction === 'reprint' && <ReprintSheet {...sheetProps} onConfirm={printSuccessor} />}
      {stage && <StageSheet {...sheetProps} stage={stage} onConfirm={printSuccessor} />}
      {selection === 'more' && isActive && (
        <MoreActionsSheet {...sheetProps} actions={actions} onSelectStage={setSelection} />
      )}
    </ScreenLayout>
  );
}
