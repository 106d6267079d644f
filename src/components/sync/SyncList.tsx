import type { Notice } from '@lidmark/domain';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNotices } from '../../hooks/useNotices';
import { useQueueEntries } from '../../hooks/useQueueEntries';
import type { QueueEntry } from '../../services/sync/queueEntry';
import { runAction } from '../../utils/runAction';
import { ConfirmSheet, EmptyView, GroupedList, type ListSection } from '../ui';
import { DeviceWarnings } from './DeviceWarnings';
import { HeldEntryRow, PendingEntryRow, RejectedEntryRow } from './EntryRows';
import { NoticeRow } from './NoticeRow';
import { SyncStatusCard } from './SyncStatusCard';

type SyncItem = Notice | QueueEntry;

function getItemKey(item: SyncItem): string {
  return 'mutation' in item ? item.mutation.id : item.event.id;
}

function buildSection(title: string, items: readonly SyncItem[]): ListSection<SyncItem> {
  return { key: title, title, detail: String(items.length), items };
}

export function SyncList() {
  const { sync, syncNow } = useAppRuntime();
  const hasFailure = useStore(sync, (state) => state.failure !== null);
  const notices = useNotices();
  const visibleQueue = useQueueEntries();
  const { sendable, held, rejected, senderIds } = visibleQueue;
  const [entryToRemove, setEntryToRemove] = useState<QueueEntry | null>(null);

  const sections = useMemo(
    () => [
      buildSection('Not saved', rejected),
      buildSection('Notices', notices),
      buildSection('On hold', held),
      buildSection('Waiting to be sent', sendable),
    ],
    [rejected, notices, held, sendable],
  );

  const renderItem = useCallback(
    (item: SyncItem) => {
      if (!('mutation' in item)) return <NoticeRow notice={item} />;
      if (item.state.status === 'rejected') return <RejectedEntryRow entry={item} />;
      if (!held.includes(item)) return <PendingEntryRow entry={item} />;
      const canAuthorSend = senderIds.has(item.author.id);
      return (
        <HeldEntryRow entry={item} canAuthorSend={canAuthorSend} onRemove={setEntryToRemove} />
      );
    },
    [held, senderIds],
  );

  async function handleRemove() {
    if (!entryToRemove) return;
    const isRemoved = await runAction(() =>
      sync.getState().removeHeldEntry(entryToRemove.mutation.id),
    );
    if (isRemoved) setEntryToRemove(null);
  }

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={getItemKey}
        renderItem={renderItem}
        onRefresh={syncNow}
        header={
          <>
            <SyncStatusCard visibleQueue={visibleQueue} />
            <DeviceWarnings />
          </>
        }
        empty={
          <EmptyView
            illustration={hasFailure ? 'offline' : 'done'}
            title="Nothing waiting"
            message="Changes you make without a connection are listed here until they are sent."
          />
        }
      />
      <ConfirmSheet
        isOpen={entryToRemove !== null}
        onClose={() => setEntryToRemove(null)}
        title="Remove this change?"
        message="It is undone on this phone and never sent. If it still needs recording, note the details and enter it under your own name."
        confirmLabel="Remove change"
        isDestructive
        onConfirm={handleRemove}
      />
    </>
  );
}
