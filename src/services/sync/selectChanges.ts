import { isManager, type Account } from '@lidmark/domain';
import { ChangeList, type QueuedChange } from './groupEntries';
import { isPending, type QueueEntry } from './queueEntry';
import { createHoldCheck } from './selectPush';

type Viewer = Pick<Account, 'user' | 'sites'>;
type ChangeSelection = Record<'sendable' | 'held' | 'rejected', QueuedChange[]>;

/** Returns a function that reads the next entries of a queue, and selects from all that it read. */
function createQueueReader({ user, sites }: Viewer, senderIds: ReadonlySet<string>) {
  const isVisible = ({ author, mutation }: QueueEntry) =>
    author.id === user.id || sites.some(({ id }) => id === mutation.siteId);
  const canResolve = (entry: QueueEntry) =>
    entry.author.id === user.id || (isManager(user) && isVisible(entry));
  const isHeld = createHoldCheck(senderIds);
  const [sendable, held, rejected] = [new ChangeList(), new ChangeList(), new ChangeList()];

  function readEntry(entry: QueueEntry): void {
    if (entry.state.status === 'rejected' && canResolve(entry)) rejected.addEntry(entry);
    if (!isPending(entry)) return;
    if (isHeld(entry)) {
      if (canResolve(entry)) held.addEntry(entry);
    } else if (isVisible(entry)) {
      sendable.addEntry(entry);
    }
  }

  return (nextEntries: readonly QueueEntry[]): ChangeSelection => {
    nextEntries.forEach(readEntry);
    return {
      sendable: sendable.listChanges(),
      held: held.listChanges(),
      rejected: rejected.listChanges(),
    };
  };
}

/**
 * Returns a selector of the viewer's own changes, and their colleagues' pending ones at the viewer's
 * sites. Only a manager sees a colleague's held or rejected change, since nobody else can resolve it.
 * When the queue has only grown since the selector's last call, it reads only the new entries.
 */
export function createChangeSelector(viewer: Viewer, senderIds: ReadonlySet<string>) {
  let readEntries = createQueueReader(viewer, senderIds);
  let lastEntries: readonly QueueEntry[] = [];

  return (entries: readonly QueueEntry[]): ChangeSelection => {
    const hasOnlyGrown = lastEntries.every((entry, index) => entry === entries[index]);
    if (!hasOnlyGrown) readEntries = createQueueReader(viewer, senderIds);
    const nextEntries = entries.slice(hasOnlyGrown ? lastEntries.length : 0);
    lastEntries = entries;
    return readEntries(nextEntries);
  };
}
