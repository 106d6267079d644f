import { formatCount } from '@lidmark/domain';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useAccount, usePersonNames, useSite } from '../../hooks/useSession';
import type { QueuedChange } from '../../services/sync/groupEntries';
import { formatDayAndTime } from '../../utils/formatTime';
import { describeMutation } from './mutationText';

function countPrintedLabels({ printEntries }: QueuedChange): number {
  return printEntries.reduce(
    (count, { mutation: { payload } }) => count + ('copies' in payload ? payload.copies : 0),
    0,
  );
}

/** The caption names the author and the site only when they are not the current ones. */
export function useChangeText(change: QueuedChange) {
  const { mutation, author } = change.entry;
  const { user, sites } = useAccount();
  const site = useSite();
  const now = useNow();
  const getPersonName = usePersonNames();
  const rows = useStore(useAppRuntime().replica, (state) => state.rows);
  const entrySite = sites.find(({ id }) => id === mutation.siteId);
  const { icon, title, detail } = describeMutation(mutation, { rows, site: entrySite ?? site });
  const labelCount = countPrintedLabels(change);
  const lines = [
    [detail, labelCount > 0 && formatCount(labelCount, 'label')],
    [
      formatDayAndTime(mutation.occurredAt, now, entrySite ?? site),
      author.id !== user.id && getPersonName(author.id),
      mutation.siteId !== site.id && (entrySite?.name ?? 'Another site'),
    ],
  ].map((parts) => parts.filter(Boolean).join(' · '));
  return { icon, title, caption: lines.filter(Boolean).join('\n') };
}
