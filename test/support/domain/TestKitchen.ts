import {
  applyMutation,
  createRowMaps,
  DomainError,
  generateId,
  parseMutation,
  putRows,
  requireRow,
  stampMutation,
  TABLE_NAMES,
  type Actor,
  type Batch,
  type CatalogItem,
  type ErrorCode,
  type ItemFields,
  type Mutation,
  type MutationContext,
  type MutationIntent,
  type Row,
  type SiteZone,
  type SuccessorAction,
  type TableName,
} from '@lidmark/domain';
import {
  buildCreateBatchIntent,
  buildCreateItemIntent,
  buildReceiveIntent,
  buildSuccessorIntent,
  type PayloadOverrides,
} from './intents';
import { createTestZone, TEST_MANAGER, TEST_NOW, TEST_SITE_ID } from './testValues';

/** An intent, with its own envelope fields where a test needs them. */
export type TestMutation = MutationIntent & Partial<Pick<Mutation, 'id' | 'siteId' | 'occurredAt'>>;

/** One site's rows in memory. Mutations are validated and applied by the real handlers. */
export class TestKitchen {
  readonly rows = createRowMaps();
  readonly siteId = TEST_SITE_ID;
  readonly zone: SiteZone;
  now: number;

  constructor({ now = TEST_NOW, timezone }: { now?: number; timezone?: string } = {}) {
    this.now = now;
    this.zone = createTestZone(timezone);
  }

  createContext(actor: Actor = TEST_MANAGER): MutationContext {
    return {
      actor,
      zone: this.zone,
      rows: this.rows,
      now: this.now,
      claimLabelCode: (code) => code,
    };
  }

  /** Without `occurredAt`, the mutation is stamped as a phone would stamp it at `now`. */
  createMutation(intent: TestMutation): Mutation {
    const { siteId, rows, now } = this;
    const mutation = parseMutation({ id: generateId(), siteId, occurredAt: now, ...intent });
    return intent.occurredAt === undefined ? stampMutation(rows, mutation, now) : mutation;
  }

  /** Throws `DomainError` when the mutation is rejected. */
  applyIntent(intent: TestMutation, actor?: Actor): Mutation {
    const mutation = this.createMutation(intent);
    putRows(this.rows, applyMutation(this.createContext(actor), mutation));
    return mutation;
  }

  /** Returns `applied`, or the error code of the rejection. */
  attemptIntent(intent: TestMutation, actor?: Actor): ErrorCode | 'applied' {
    try {
      this.applyIntent(intent, actor);
      return 'applied';
    } catch (error) {
      if (error instanceof DomainError) return error.code;
      throw error;
    }
  }

  getRow<Table extends TableName>(table: Table, id: string): Row<Table> {
    return requireRow(this, table, id);
  }

  getBatch(batchId: string): Batch {
    return this.getRow('batches', batchId);
  }

  addItem(fields?: Partial<ItemFields>): CatalogItem {
    const intent = buildCreateItemIntent(fields);
    this.applyIntent(intent);
    return this.getRow('items', intent.payload.itemId);
  }

  addBatch(item: CatalogItem, overrides?: PayloadOverrides<'batch.create'>, actor?: Actor): Batch {
    const intent = buildCreateBatchIntent(item, this.now, overrides);
    this.applyIntent(intent, actor);
    return this.getBatch(intent.payload.batchId);
  }

  addDelivery(
    item: CatalogItem,
    useByDate: string,
    overrides?: PayloadOverrides<'batch.receive'>,
  ): Batch {
    const intent = buildReceiveIntent(item, useByDate, overrides);
    this.applyIntent(intent);
    return this.getBatch(intent.payload.batchId);
  }

  addSuccessor(
    parentId: string,
    action: SuccessorAction,
    overrides?: PayloadOverrides<'batch.reprint'>,
  ): Batch {
    const intent = buildSuccessorIntent(this.getBatch(parentId), action, this.now, overrides);
    this.applyIntent(intent);
    return this.getBatch(intent.payload.batchId);
  }

  /** Returns a kitchen that holds the same rows and changes independently. */
  copyKitchen(): TestKitchen {
    const copy = Object.assign(new TestKitchen({ now: this.now }), { zone: this.zone });
    for (const table of TABLE_NAMES)
      putRows(copy.rows, { [table]: [...this.rows[table].values()] });
    return copy;
  }
}
