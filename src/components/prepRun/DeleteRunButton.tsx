import type { PrepRun } from '@lidmark/domain';
import { useState } from 'react';
import { useDispatch } from '../../hooks/useDispatch';
import { showToast } from '../../utils/showToast';
import { Button, ConfirmSheet } from '../ui';

export function DeleteRunButton({ run, onDeleted }: { run: PrepRun; onDeleted: () => void }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRun() {
    if (!(await dispatch({ type: 'prepRun.delete', payload: { runId: run.id } }))) return;
    setIsConfirming(false);
    showToast({ message: `${run.name} deleted` });
    onDeleted();
  }

  return (
    <>
      <Button label="Delete this run" variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Delete ${run.name}?`}
        message="It goes for everyone at this site. Batches already printed stay."
        confirmLabel="Delete run"
        isDestructive
        onConfirm={deleteRun}
      />
    </>
  );
}
