import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useAccount, usePersonNames, useSite } from '../../hooks/useSession';
import { isRetryable, type QueueEntry } from '../../services/sync/queueEntry';
import { describeErrorCode } from '../../utils/describeError';
import { formatDayAndTime } from '../../utils/formatTime';
import { runAction } from '../../utils/runAction';
import { ListItem } from '../ui';
import { describeMutation } from './mutationText';
import { ProblemRow } from './ProblemRow';

interface EntryRowProps {
  entry: QueueEntry;
}

/** The caption names the author and the site only when they are not the current ones. */
function useEntryText({ mutation, author }: QueueEntry) {
  const { user, sites } = useAccount();
  const site = useSite();
  const now = useNow();
  const getPersonName = usePersonNames();
  const rows = useStore(useAppRuntime().replica, (state) => state.rows);
  const entrySite = sites.find(({ id }) => id === mutation.siteId);
  const { icon, title, detail } = describeMutation(mutation, { rows, site: entrySite ?? site });
  const origin = [
    formatDayAndTime(mutation.occurredAt, now, entrySite ?? site),
    author.id !== user.id && getPersonName(author.id),
    mutation.siteId !== site.id && (entrySite?.name ?? 'Another site'),
  ];
  const caption = [detail, origin.filter(Boolean).join(' · ')].filter(Boolean).join('\n');
  return { icon, title, caption };
}

export function PendingEntryRow({ entry }: EntryRowProps) {
  const { icon, title, caption } = useEntryText(entry);
  return <ListItem icon={icon} title={title} subtitle={caption} />;
}

export function RejectedEntryRow({ entry }: EntryRowProps) {
  const { retryEntries, dismissEntries } = useAppRuntime().sync.getState();
  const text = useEntryText(entry);
  if (entry.state.status !== 'rejected') return null;
  const mutationIds = [entry.mutation.id];
  const retryAction = { label: 'Retry', onPress: () => runAction(() => retryEntries(mutationIds)) };

  return (
    <ProblemRow
      {...text}
      tone="danger"
      message={describeErrorCode(entry.state.code)}
      actions={isRetryable(entry) ? [retryAction] : []}
      onDismiss={() => runAction(() => dismissEntries(mutationIds))}
    />
  );
}

interface HeldEntryRowProps extends EntryRowProps {
  /** True when the entry waits only for a colleague's entry on the same row. */
  canAuthorSend: boolean;
  onRemove: (entry: QueueEntry) => void;
}

export function HeldEntryRow({ entry, canAuthorSend, onRemove }: HeldEntryRowProps) {
  const authorName = usePersonNames()(entry.author.id);
  return (
    <ProblemRow
      {...useEntryText(entry)}
      tone="warning"
      message={
        canAuthorSend
          ? 'Waiting for a colleague’s earlier change. They need to sign in here, or a manager can remove it.'
          : `Waiting for ${authorName} to sign in here. If they can’t, remove it and enter it again yourself.`
      }
      actions={canAuthorSend ? [] : [{ label: 'Remove', onPress: () => onRemove(entry) }]}
    />
  );
}
