import {
  LIMITS,
  listMutationRows,
  listWrittenRows,
  type Mutation,
  type RowReference,
} from '@lidmark/domain';
import { isResend, type QueueEntry } from './queueEntry';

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
 * Splits the pending entries. An entry is held while its author cannot send, and so is every later
 * entry that needs a row which a held entry writes. A resend holds no others, since the backup
 * usually has its effect.
 */
export function partitionPendingEntries(
  entries: readonly QueueEntry[],
  senderIds: ReadonlySet<string>,
): { sendable: QueueEntry[]; held: QueueEntry[] } {
  const heldRowKeys = new Set<string>();
  const sendable: QueueEntry[] = [];
  const held: QueueEntry[] = [];
  entries.forEach((entry) => {
    if (entry.state.status !== 'pending') return;
    const needsHeldRow =
      held.length > 0 &&
      listRequiredRows(entry.mutation).some((row) => heldRowKeys.has(toRowKey(row)));
    if (senderIds.has(entry.author.id) && !needsHeldRow) {
      sendable.push(entry);
    } else {
      held.push(entry);
      if (isResend(entry)) return;
      for (const row of listWrittenRows(entry.mutation)) heldRowKeys.add(toRowKey(row));
    }
  });
  return { sendable, held };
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
