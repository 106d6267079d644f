import {
  LIMITS,
  listMutationRows,
  listWrittenRows,
  type Mutation,
  type RowReference,
} from '@lidmark/domain';
import { isPending, isResend, type QueueEntry } from './queueEntry';

// One UTF-16 code unit takes at most 3 bytes of UTF-8; the margin covers the envelope.
const MAX_PUSH_CHARACTERS = Math.floor(LIMITS.jsonBodyBytes / 3) - 1000;

function toRowKey({ table, id }: RowReference): string {
  return `${table}/${id}`;
}

/** Every site has default settings, so a mutation that only reads them does not depend on them. */
function listRequiredRows(mutation: Mutation): RowReference[] {
  const namedRows = listMutationRows(mutation).filter(({ table }) => table !== 'siteSettings');
  return [...listWrittenRows(mutation), ...namedRows];
}

/**
 * Returns a function to call with each pending entry in order, which is true if that entry is held.
 * An entry is held while its author cannot send, and so is every later entry that needs a row which
 * a held entry writes. A resend holds no others, since the backup usually has its effect.
 */
export function createHoldCheck(senderIds: ReadonlySet<string>): (entry: QueueEntry) => boolean {
  const heldRowKeys = new Set<string>();
  return (entry) => {
    const needsHeldRow =
      heldRowKeys.size > 0 &&
      listRequiredRows(entry.mutation).some((row) => heldRowKeys.has(toRowKey(row)));
    const isHeld = needsHeldRow || !senderIds.has(entry.author.id);
    if (isHeld && !isResend(entry)) {
      for (const row of listWrittenRows(entry.mutation)) heldRowKeys.add(toRowKey(row));
    }
    return isHeld;
  };
}

export function listSendableEntries(
  entries: readonly QueueEntry[],
  senderIds: ReadonlySet<string>,
): QueueEntry[] {
  const isHeld = createHoldCheck(senderIds);
  return entries.filter((entry) => isPending(entry) && !isHeld(entry));
}

/** Returns the leading entries of one author that fit in one request. */
export function selectPush(sendable: readonly QueueEntry[], maxCount: number): QueueEntry[] {
  const selected: QueueEntry[] = [];
  let characterCount = 0;
  for (const entry of sendable.slice(0, maxCount)) {
    characterCount += JSON.stringify(entry.mutation).length + 1;
    const [first] = selected;
    if (first && (entry.author.id !== first.author.id || characterCount > MAX_PUSH_CHARACTERS)) {
      break;
    }
    selected.push(entry);
  }
  return selected;
}
