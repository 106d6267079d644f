import type { ErrorCode } from '@lidmark/domain';
import { useMemo } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRows } from '../../hooks/useRows';
import { usePersonNames, useUser } from '../../hooks/useSession';
import { listMutationIds, type QueuedChange } from '../../services/sync/groupEntries';
import { isResend, isRetryable } from '../../services/sync/queueEntry';
import { describeErrorCode } from '../../utils/describeError';
import { runAction } from '../../utils/runAction';
import { ListItem } from '../ui';
import { ProblemRow } from './ProblemRow';
import { useChangeText } from './useChangeText';

interface ChangeRowProps {
  change: QueuedChange;
}

export function PendingChangeRow({ change }: ChangeRowProps) {
  const { icon, title, caption } = useChangeText(change);
  return <ListItem icon={icon} title={title} subtitle={caption} />;
}

export function PendingPhotoRow({ photoId }: { photoId: string }) {
  const records = useRows('records');
  const target = useMemo(
    () => [...records.values()].find((record) => record.photoId === photoId)?.target,
    [records, photoId],
  );
  return <ListItem icon="camera-outline" title={`Photo for ${target ?? 'a record'}`} />;
}

function describeColleagueRejection(code: ErrorCode, authorName: string): string {
  if (code === 'forbidden') return `${authorName} doesn’t have permission for that.`;
  if (code === 'site_forbidden') return `${authorName} no longer has access to that site.`;
  return describeErrorCode(code);
}

interface RejectedChangeRowProps extends ChangeRowProps {
  acceptDismissTap: () => boolean;
}

export function RejectedChangeRow({ change, acceptDismissTap }: RejectedChangeRowProps) {
  const { retryEntries, dismissEntries } = useAppRuntime().sync.getState();
  const { state, author } = change.entry;
  const isOwnChange = useUser().id === author.id;
  const authorName = usePersonNames()(author.id);
  const text = useChangeText(change);
  if (state.status !== 'rejected') return null;
  const mutationIds = listMutationIds(change);
  const retryAction = { label: 'Retry', onPress: () => runAction(() => retryEntries(mutationIds)) };

  return (
    <ProblemRow
      {...text}
      tone="danger"
      message={
        isOwnChange
          ? describeErrorCode(state.code)
          : describeColleagueRejection(state.code, authorName)
      }
      actions={isRetryable(change.entry) ? [retryAction] : []}
      onDismiss={() => acceptDismissTap() && runAction(() => dismissEntries(mutationIds))}
    />
  );
}

interface HeldChangeRowProps extends ChangeRowProps {
  /** True when the change waits only for a colleague's entry on the same row. */
  canAuthorSend: boolean;
  onRemove: (change: QueuedChange) => void;
}

function describeHold({ change, canAuthorSend }: HeldChangeRowProps, authorName: string): string {
  if (canAuthorSend) {
    return 'Waiting for a colleague’s earlier change. They need to sign in here, or a manager can remove it.';
  }
  return isResend(change.entry)
    ? `The server was restored from a backup. If this is missing from it, it is sent again when ${authorName} signs in here.`
    : `Waiting for ${authorName} to sign in here. If they can’t, remove it first, then enter it again yourself.`;
}

export function HeldChangeRow(props: HeldChangeRowProps) {
  const { change, canAuthorSend, onRemove } = props;
  const authorName = usePersonNames()(change.entry.author.id);
  return (
    <ProblemRow
      {...useChangeText(change)}
      tone="warning"
      message={describeHold(props, authorName)}
      actions={canAuthorSend ? [] : [{ label: 'Remove', onPress: () => onRemove(change) }]}
    />
  );
}
