import { ANONYMOUS_NAME } from '@lidmark/domain';
import { useState } from 'react';
import { useAccountChange } from '../../hooks/useAccountChange';
import { useNow } from '../../hooks/useNow';
import { useSite, useUser } from '../../hooks/useSession';
import { formatRelativeDay } from '../../utils/formatTime';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/showToast';
import { ConfirmSheet, ListItem, StatusBadge } from '../ui';

/** Requests deletion of the user's own data, or shows and withdraws their pending request. */
export function DataDeletionRow() {
  const { deletionRequestedAt } = useUser();
  const site = useSite();
  const now = useNow();
  const changeAccount = useAccountChange();
  const [openSheet, setOpenSheet] = useState<'request' | 'withdraw' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function sendChange(
    name: 'requestDataDeletion' | 'withdrawDeletionRequest',
    message: string,
  ) {
    if (!(await runAction(() => changeAccount(name, {})))) return;
    closeSheet();
    showToast({ message });
  }

  return (
    <>
      {deletionRequestedAt === null ? (
        <ListItem
          icon="trash-outline"
          title="Request data deletion"
          onPress={() => setOpenSheet('request')}
        />
      ) : (
        <ListItem
          icon="trash-outline"
          title="Data deletion"
          subtitle={`You asked ${formatRelativeDay(deletionRequestedAt, now, site)}`}
          trailing={<StatusBadge label="Pending" tone="warning" />}
          hasChevron
          onPress={() => setOpenSheet('withdraw')}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'request'}
        onClose={closeSheet}
        title="Request data deletion?"
        message={`Your name and e-mail will be erased and your account closed by your administrator. Your checks and batches are kept for inspections, under “${ANONYMOUS_NAME}”.`}
        confirmLabel="Send request"
        isDestructive
        onConfirm={() => sendChange('requestDataDeletion', 'Request sent to your administrator')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'withdraw'}
        onClose={closeSheet}
        title="Request pending"
        message="You can keep using Lidmark until your administrator deletes your data, and change your mind until then."
        confirmLabel="Withdraw request"
        cancelLabel="Keep request"
        onConfirm={() => sendChange('withdrawDeletionRequest', 'Request withdrawn')}
      />
    </>
  );
}
