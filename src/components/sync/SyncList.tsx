import type { Notice } from '@lidmark/domain';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useNotices } from '../../hooks/useNotices';
import { useQueuedChanges, type PendingChange } from '../../hooks/useQueuedChanges';
import type { QueuedChange } from '../../services/sync/groupEntries';
import { EmptyView, GroupedList, type ListSection } from '../ui';
import { HeldChangeRow, PendingChangeRow, PendingPhotoRow, RejectedChangeRow } from './ChangeRows';
import { DeviceWarnings } from './DeviceWarnings';
import { NoticeRow } from './NoticeRow';
import { RemoveChangeSheet } from './RemoveChangeSheet';
import { SyncStatusCard } from './SyncStatusCard';

type SyncItem = Notice | PendingChange;

function getItemKey(item: SyncItem): string {
  if ('photoId' in item) return item.photoId;
  return 'entry' in item ? item.entry.mutation.id : item.event.id;
}

function buildSection(title: string, items: readonly SyncItem[]): ListSection<SyncItem> {
  return { key: title, title, detail: String(items.length), items };
}

export function SyncList() {
  const { sync, syncNow } = useAppRuntime();
  const isOffline = useStore(sync, (state) => state.failure === 'offline');
  const notices = useNotices();
  const changes = useQueuedChanges();
  const { sendable, held, rejected, senderIds } = changes;
  const [changeToRemove, setChangeToRemove] = useState<QueuedChange | null>(null);
  // A dismissal moves the next row under the finger, so all rows share one guard.
  const { acceptTap } = useDoubleTapGuard();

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
      if ('kind' in item) return <NoticeRow notice={item} acceptDismissTap={acceptTap} />;
      if ('photoId' in item) return <PendingPhotoRow photoId={item.photoId} />;
      if (item.entry.state.status === 'rejected') {
        return <RejectedChangeRow change={item} acceptDismissTap={acceptTap} />;
      }
      if (!held.includes(item)) return <PendingChangeRow change={item} />;
      const canAuthorSend = senderIds.has(item.entry.author.id);
      return (
        <HeldChangeRow change={item} canAuthorSend={canAuthorSend} onRemove={setChangeToRemove} />
      );
    },
    [held, senderIds, acceptTap],
  );

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={getItemKey}
        renderItem={renderItem}
        onRefresh={syncNow}
        header={
          <>
            <SyncStatusCard changes={changes} />
            <DeviceWarnings />
          </>
        }
        empty={
          <EmptyView
            illustration={isOffline ? 'offline' : 'done'}
            title="Nothing waiting"
            message="Changes you make without a connection are listed here until they are sent."
          />
        }
      />
      {changeToRemove && (
        <RemoveChangeSheet change={changeToRemove} onClose={() => setChangeToRemove(null)} />
      )}
    </>
  );
}
