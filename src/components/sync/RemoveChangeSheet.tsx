import { useAppRuntime } from '../../hooks/useAppRuntime';
import { listMutationIds, type QueuedChange } from '../../services/sync/groupEntries';
import { isResend } from '../../services/sync/queueEntry';
import { runAction } from '../../utils/runAction';
import { AlertBanner, ConfirmSheet, ListGroup } from '../ui';
import { PendingChangeRow } from './ChangeRows';

interface RemoveChangeSheetProps {
  change: QueuedChange;
  onClose: () => void;
}

export function RemoveChangeSheet({ change, onClose }: RemoveChangeSheetProps) {
  const { removeHeldEntries } = useAppRuntime().sync.getState();
  const wasSent = isResend(change.entry);

  async function handleRemove() {
    if (await runAction(() => removeHeldEntries(listMutationIds(change)))) onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Remove this change?"
      message={
        wasSent
          ? 'It won’t be sent again. Enter it under your own name only if it is missing.'
          : 'It is undone on this phone and never sent. Note the details now, then enter it again under your own name.'
      }
      confirmLabel="Remove change"
      isDestructive
      onConfirm={handleRemove}
    >
      <ListGroup>
        <PendingChangeRow change={change} />
      </ListGroup>
      {change.printEntries.length > 0 && !wasSent && (
        <AlertBanner
          tone="warning"
          title="Its labels will stop scanning"
          message="Print new ones with the original prep time."
        />
      )}
    </ConfirmSheet>
  );
}
