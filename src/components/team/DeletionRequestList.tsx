import type { DeletionRequest } from '@lidmark/domain';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { formatRelativeDay } from '../../utils/formatTime';
import { EmptyView, GroupedList, ListItem, StatusBadge } from '../ui';
import { AnonymiseSheet } from './AnonymiseSheet';
import { PersonAvatar } from './PersonAvatar';

interface DeletionRequestListProps {
  /** Oldest first. */
  requests: readonly DeletionRequest[];
  onRefresh: () => Promise<unknown>;
}

export function DeletionRequestList({ requests, onRefresh }: DeletionRequestListProps) {
  const site = useSite();
  const now = useNow();
  const [selected, setSelected] = useState<DeletionRequest | null>(null);
  const sections = [
    {
      key: 'pending',
      title: 'Waiting for you',
      items: requests.filter(({ status }) => status === 'pending'),
    },
    {
      key: 'done',
      title: 'Completed',
      items: requests.filter(({ status }) => status === 'done').reverse(),
    },
  ];

  function renderRequest(request: DeletionRequest) {
    const requestedText = `Asked ${formatRelativeDay(request.requestedAt, now, site)}`;
    return request.status === 'pending' ? (
      <ListItem
        leading={<PersonAvatar name={request.displayName} />}
        title={request.displayName}
        subtitle={`${request.email}\n${requestedText}`}
        onPress={() => setSelected(request)}
      />
    ) : (
      <ListItem
        icon="person-outline"
        title={request.displayName}
        subtitle={requestedText}
        trailing={<StatusBadge label="Done" tone="success" />}
      />
    );
  }

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={(request) => request.id}
        renderItem={renderRequest}
        onRefresh={onRefresh}
        empty={
          <EmptyView
            illustration="done"
            title="No deletion requests"
            message="When someone asks in Settings for their data to be deleted, it appears here."
          />
        }
      />
      {selected && (
        <AnonymiseSheet
          userId={selected.userId}
          displayName={selected.displayName}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
