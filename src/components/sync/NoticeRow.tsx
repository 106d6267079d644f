import { buildReapplication, countContainers, isBatchOpen, type Notice } from '@lidmark/domain';
import { useDispatch } from '../../hooks/useDispatch';
import { useDismissNotice } from '../../hooks/useNotices';
import { useNow } from '../../hooks/useNow';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { useRow } from '../../hooks/useRows';
import { usePersonNames, useSite, useUser } from '../../hooks/useSession';
import { showToast } from '../../utils/showToast';
import { openBatch } from '../batch/BatchRow';
import { Button } from '../ui';
import { describeNotice } from './noticeText';
import { ProblemRow } from './ProblemRow';

export function NoticeRow({ notice }: { notice: Notice }) {
  const dispatch = useDispatch();
  const printLabels = usePrintLabels();
  const dismissNotice = useDismissNotice();
  const { title, message } = describeNotice(notice, {
    userId: useUser().id,
    now: useNow(),
    zone: useSite(),
    getPersonName: usePersonNames(),
  });
  const isMissingFromSuccessor = notice.kind === 'missingFromSuccessor';
  const syncedBatch = isMissingFromSuccessor ? notice.successor : notice.batch;
  // Unlike the notice's own copy, this row includes the changes that are still pending.
  const batch = useRow('batches', syncedBatch.id) ?? syncedBatch;

  async function handleReapply() {
    if (!(await dispatch(buildReapplication(notice.event, batch)))) return;
    showToast({ message: `${batch.itemNameSnapshot} updated` });
    await dismissNotice(notice);
  }

  async function handleReprint() {
    const copies = countContainers(batch, batch.remaining);
    if (!(await printLabels({ labels: [{ batchId: batch.id, copies }] })).isPrinted) return;
    showToast({ message: 'Printed. Replace the old label.' });
    await dismissNotice(notice);
  }

  const remedy = isMissingFromSuccessor
    ? { label: 'Apply to new batch', onPress: handleReapply }
    : { label: 'Print correct label', onPress: handleReprint };

  return (
    <ProblemRow
      icon={notice.event.type === 'printed' ? 'print-outline' : 'git-compare-outline'}
      tone="warning"
      title={title}
      message={message}
      actions={
        <>
          <Button label="Dismiss" variant="text" onPress={() => dismissNotice(notice)} />
          <Button
            label={isMissingFromSuccessor ? 'Open new batch' : 'Open batch'}
            variant="secondary"
            isCompact
            onPress={() => openBatch(batch.id)}
          />
          {isBatchOpen(batch) && <Button {...remedy} variant="secondary" isCompact />}
        </>
      }
    />
  );
}
