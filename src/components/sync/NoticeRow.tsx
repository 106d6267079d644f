import { buildReapplication, countContainers, getBatchStatus, type Notice } from '@lidmark/domain';
import { useDispatch } from '../../hooks/useDispatch';
import { useDismissNotice } from '../../hooks/useNotices';
import { useNow } from '../../hooks/useNow';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { useRow } from '../../hooks/useRows';
import { usePersonNames, useSite, useUser } from '../../hooks/useSession';
import { showToast } from '../../utils/showToast';
import { openBatch } from '../batch/BatchRow';
import { describeNotice } from './noticeText';
import { ProblemRow } from './ProblemRow';

interface NoticeRowProps {
  notice: Notice;
  acceptDismissTap: () => boolean;
}

export function NoticeRow({ notice, acceptDismissTap }: NoticeRowProps) {
  const dispatch = useDispatch();
  const printLabels = usePrintLabels();
  const dismissNotice = useDismissNotice();
  const now = useNow();
  const { title, message } = describeNotice(notice, {
    userId: useUser().id,
    now,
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

  const openAction = { label: 'Open batch', onPress: () => openBatch(batch.id) };
  const remedy = isMissingFromSuccessor
    ? { label: 'Apply it there', onPress: handleReapply }
    : { label: 'Print new label', onPress: handleReprint };
  const status = getBatchStatus(batch, now);
  // An expired batch can still be discarded, but neither used nor labelled.
  const isDiscard = isMissingFromSuccessor && notice.event.reason !== undefined;
  const canRemedy = status === 'active' || (status === 'expired' && isDiscard);

  return (
    <ProblemRow
      icon={notice.event.type === 'printed' ? 'print-outline' : 'people-outline'}
      tone="warning"
      title={title}
      message={message}
      actions={canRemedy ? [openAction, remedy] : [openAction]}
      onDismiss={() => acceptDismissTap() && dismissNotice(notice)}
    />
  );
}
