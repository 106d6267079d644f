import { formatQuantity, type Batch, type SiteZone } from '@lidmark/domain';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRows';
import { usePersonNames } from '../../hooks/useSession';
import { formatDayAndTime } from '../../utils/formatTime';
import { ListGroup, ListItem, SectionHeader } from '../ui';
import { openBatch } from './BatchRow';
import { describeOrigin } from './batchText';
import { describeEvent, EVENT_ICONS } from './describeHistory';

/** Newest first. A row that made or came from another batch opens that batch. */
export function BatchHistory({ batch, zone }: { batch: Batch; zone: SiteZone }) {
  const now = useNow();
  const getPersonName = usePersonNames();
  const { parentId } = batch;
  const parent = useRow('batches', parentId ?? undefined);

  function describeAuthor(at: number, userId: string): string {
    return `${formatDayAndTime(at, now, zone)} · ${getPersonName(userId)}`;
  }

  return (
    <>
      <SectionHeader title="History" />
      <ListGroup>
        {[...batch.events].reverse().map((event) => {
          const { successorId, isSuperseded } = event;
          const note = isSuperseded ? '\nNot counted: the batch was already finished' : '';
          return (
            <ListItem
              key={event.id}
              icon={EVENT_ICONS[event.type]}
              title={describeEvent(event, batch)}
              titleColor={isSuperseded ? 'textSecondary' : 'text'}
              subtitle={describeAuthor(event.at, event.userId) + note}
              onPress={successorId ? () => openBatch(successorId) : undefined}
            />
          );
        })}
        {parentId !== null && (
          <ListItem
            icon="git-branch-outline"
            title={`${describeOrigin(batch, parent)} from an earlier batch`}
            subtitle={describeAuthor(batch.createdAt, batch.createdBy)}
            onPress={() => openBatch(parentId)}
          />
        )}
        {parentId === null && batch.source === 'prep' && (
          <ListItem
            icon="flame-outline"
            title={`${formatQuantity(batch.quantity, batch.unit)} prepared`}
            subtitle={describeAuthor(batch.preparedAt, batch.createdBy)}
          />
        )}
      </ListGroup>
    </>
  );
}
