import {
  generateId,
  parseMutation,
  stampMutation,
  toActor,
  type Actor,
  type Mutation,
  type MutationIntent,
  type ReadonlyRowMaps,
} from '@lidmark/domain';
import { RowDraft } from '../services/sync/RowDraft';
import { createSerialQueue } from '../utils/serialQueue';
import type { QueueStore } from './queueStore';
import type { ReplicaStore } from './replicaStore';

/** Who acts and where. Captured when an action starts, since a shared device can switch user. */
export interface MutationScope {
  actor: Actor;
  siteId: string;
}

/** A derived `id` makes an action take effect once, even when it is repeated on another device. */
export type DispatchedIntent = MutationIntent & { id?: string };

export interface MutationDispatcher {
  /** Returns the rows as they would be after `intents`, or throws `DomainError`. */
  previewMutations(scope: MutationScope, intents: readonly MutationIntent[]): ReadonlyRowMaps;
  /**
   * Queues all of `intents` or none, rejecting with `DomainError` or `StorageError`. It resolves
   * once they are stored and shown, and never waits for the server.
   */
  dispatchMutations(scope: MutationScope, intents: readonly DispatchedIntent[]): Promise<void>;
}

interface Dependencies {
  queue: QueueStore;
  replica: ReplicaStore;
  getCurrentTime(): number;
  onEnqueued(): void;
}

export function createMutationDispatcher(dependencies: Dependencies): MutationDispatcher {
  const { queue, replica } = dependencies;
  const runSerially = createSerialQueue();

  function draftMutations({ actor, siteId }: MutationScope, intents: readonly DispatchedIntent[]) {
    const { site, rows } = replica.getState();
    const now = dependencies.getCurrentTime();
    const draft = new RowDraft(rows);
    const mutations = intents.map((intent): Mutation => {
      const parsed = parseMutation({ id: generateId(), ...intent, siteId, occurredAt: now });
      const mutation = stampMutation(draft.rows, parsed, now);
      // The rows of another site are not in memory, so only the server can check its mutations.
      if (site?.id === siteId) draft.applyMutation(mutation, actor, site);
      return mutation;
    });
    return { mutations, baseRows: rows, nextRows: draft.rows };
  }

  // A draft copies each table that it changes, so a print reuses the draft that it previewed.
  const previewedDrafts = new WeakMap<object, ReturnType<typeof draftMutations>>();

  function takeDraft(scope: MutationScope, intents: readonly DispatchedIntent[]) {
    const draft = previewedDrafts.get(intents);
    previewedDrafts.delete(intents);
    return draft?.baseRows === replica.getState().rows ? draft : draftMutations(scope, intents);
  }

  return {
    previewMutations(scope, intents) {
      const draft = draftMutations(scope, intents);
      previewedDrafts.set(intents, draft);
      return draft.nextRows;
    },

    dispatchMutations: (scope, intents) =>
      runSerially(async () => {
        if (intents.length === 0) return;
        const { mutations, baseRows, nextRows } = takeDraft(scope, intents);
        await queue.getState().enqueueMutations(mutations, toActor(scope.actor));
        const hasPulledMeanwhile = replica.getState().rows !== baseRows;
        if (hasPulledMeanwhile) replica.getState().rebuildRows();
        else replica.setState({ rows: nextRows });
        dependencies.onEnqueued();
      }),
  };
}
