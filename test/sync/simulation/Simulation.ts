import assert from 'node:assert/strict';
import {
  DAY_MS,
  deriveId,
  MINUTE_MS,
  MUTATION_TYPES,
  type MutationIntent,
  type MutationType,
  type Site,
} from '@lidmark/domain';
import { SeededRandom } from '../../../dev/demo/SeededRandom';
import { getActiveAccount } from '../../../src/stores/sessionStore';
import { TEST_NOW, TEST_SITE_ID } from '../../support/domain';
import { createTestOrganization, createTestUser, pullAllRows } from '../../support/server';
import { ignoreApiError } from './FaultyTransport';
import {
  generateOpenCheckPayload,
  PAYLOAD_GENERATORS,
  type PayloadGenerator,
} from './intentGenerators';
import {
  assertEarliestFinalStates,
  assertExactlyOnce,
  assertLosersNotified,
  assertSameRows,
  assertScheduledChecksKept,
  type SavedMutation,
} from './invariants';
import { SimulatedPhone } from './SimulatedPhone';
import type { SimulatedServer } from './SimulatedServer';

const STEP_COUNT = 120;
const MAX_COVERAGE_ROUND_COUNT = 20;
const BATCH_MUTATION_TYPES = MUTATION_TYPES.filter((type) => type.startsWith('batch.'));

export interface SeedResult {
  mutationCount: number;
  rejectedCount: number;
  supersededCount: number;
  scheduledCheckCount: number;
  killCount: number;
  serverRestartCount: number;
}

type Step = (phone: SimulatedPhone) => unknown;

/** Three phones, one of them shared by two people, in one organization. */
class Simulation {
  private readonly savedMutations = new Map<string, SavedMutation>();
  private idCount = 0;
  private killCount = 0;
  private serverRestartCount = 0;

  /** Each step with its relative frequency. */
  private readonly weightedSteps: [number, Step][] = [
    [25, (phone) => this.dispatchMutation(phone, this.random.drawElement(MUTATION_TYPES))],
    [25, (phone) => this.dispatchMutation(phone, this.random.drawElement(BATCH_MUTATION_TYPES))],
    [8, (phone) => this.logOpenCheck(phone)],
    [18, (phone) => phone.runtime.syncNow()],
    [4, (phone) => this.dispatchDuringSync(phone)],
    [5, (phone) => (phone.transport.isOffline = this.random.drawBoolean(0.35))],
    [4, (phone) => phone.transport.deliverDelayedDuplicates()],
    [6, (phone) => this.killDuringSync(phone)],
    [2, (phone) => phone.killAfterWrites(this.random.drawInteger(0, 2))],
    [4, (phone) => (phone.clockErrorMs = this.random.drawElement([-DAY_MS, 0, 0, DAY_MS]))],
    [5, (phone) => phone.switchUser(this.random.drawElement(phone.users))],
    [1, (phone) => this.signOutActiveUser(phone)],
    [1, (phone) => this.restartServer(phone)],
  ];

  constructor(
    private readonly seed: number,
    private readonly random: SeededRandom,
    private readonly server: SimulatedServer,
    private readonly site: Site,
    private readonly phones: readonly [SimulatedPhone, ...SimulatedPhone[]],
  ) {}

  async run(): Promise<SeedResult> {
    await this.restoreConnectivity();
    for (const { transport } of this.phones) transport.hasFaults = true;
    await this.dispatchEveryType(this.phones[0]);

    const steps = this.weightedSteps.flatMap(([weight, step]) => Array<Step>(weight).fill(step));
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      this.server.clock.now += this.random.drawInteger(0, 2 * MINUTE_MS);
      await this.runStep(this.random.drawElement(this.phones), this.random.drawElement(steps));
    }

    await this.restoreConnectivity();
    return this.assertInvariants();
  }

  private async runStep(phone: SimulatedPhone, step: Step): Promise<void> {
    try {
      await step(phone);
    } catch (error) {
      if (!phone.isKilled) ignoreApiError(error);
    }
    if (!phone.isKilled) return;
    this.killCount += 1;
    await phone.restartApp();
  }

  private createId(): string {
    this.idCount += 1;
    return deriveId(TEST_SITE_ID, `${this.seed}/${this.idCount}`);
  }

  private async dispatchMutation<Type extends MutationType>(
    phone: SimulatedPhone,
    type: Type,
    generatePayload: PayloadGenerator<Type> = PAYLOAD_GENERATORS[type],
  ): Promise<void> {
    const { session, replica, dispatcher, services } = phone.runtime;
    const author = getActiveAccount(session.getState())?.user;
    if (!author) return phone.switchUser(this.random.drawElement(phone.users));
    const { rows, syncedAt } = replica.getState();
    if (syncedAt === null) return;

    const { random, site } = this;
    const now = services.getCurrentTime();
    const createId = () => this.createId();
    const payload = generatePayload({ random, rows, site, now, createId });
    if (!payload) return;
    const intent = { ...({ type, payload } as MutationIntent), id: createId() };
    await dispatcher.dispatchMutations({ actor: author, siteId: site.id }, [intent]);
    this.savedMutations.set(intent.id, { type, author, phone });
  }

  private logOpenCheck(phone: SimulatedPhone): Promise<void> {
    return this.dispatchMutation(phone, 'record.create', generateOpenCheckPayload);
  }

  private listMissingTypes(): MutationType[] {
    const savedTypes = new Set([...this.savedMutations.values()].map(({ type }) => type));
    return MUTATION_TYPES.filter((type) => !savedTypes.has(type));
  }

  /** Also gives the phones rows in common to conflict on. */
  private async dispatchEveryType(phone: SimulatedPhone): Promise<void> {
    const prerequisiteTypes = ['batch.create', 'shoppingList.create'] as const;
    for (let roundIndex = 0; roundIndex < MAX_COVERAGE_ROUND_COUNT; roundIndex += 1) {
      const missingTypes = this.listMissingTypes();
      if (missingTypes.length === 0) break;
      for (const type of [...prerequisiteTypes, ...missingTypes]) {
        await this.runStep(phone, () => this.dispatchMutation(phone, type));
      }
    }
    assert.deepEqual(this.listMissingTypes().join(), '', 'Every mutation type must be dispatched');
    for (const { runtime } of this.phones) await runtime.syncNow();
  }

  private async dispatchDuringSync(phone: SimulatedPhone): Promise<void> {
    const type = this.random.drawElement(BATCH_MUTATION_TYPES);
    phone.transport.onNextResponse = () => this.dispatchMutation(phone, type).catch(ignoreApiError);
    await phone.runtime.syncNow();
    phone.transport.onNextResponse = null;
  }

  private async killDuringSync(phone: SimulatedPhone): Promise<void> {
    phone.killAfterWrites(this.random.drawInteger(0, 6));
    await phone.runtime.syncNow();
  }

  private async signOutActiveUser({ runtime, transport }: SimulatedPhone): Promise<void> {
    const { activeUserId, signOut } = runtime.session.getState();
    // Offline, sign-out leaves no request in the background, whose timing a seed cannot repeat.
    transport.isOffline = true;
    if (activeUserId) await signOut(activeUserId);
  }

  private async restartServer(phone: SimulatedPhone): Promise<void> {
    this.serverRestartCount += 1;
    await this.server.stopInstance();
    await phone.runtime.syncNow();
    await this.server.startInstance();
  }

  /** Ends every fault, signs everyone in and syncs until each phone has seen every push. */
  private async restoreConnectivity(): Promise<void> {
    for (const phone of this.phones) {
      Object.assign(phone.transport, { isOffline: false, hasFaults: false });
      await phone.restartApp();
      // The first cycle removes an account whose sign-out was killed after its tokens were deleted.
      await phone.runtime.syncNow();
      for (const user of phone.users) await phone.switchUser(user);
      await phone.runtime.syncNow();
    }
    for (const { transport } of this.phones) await transport.deliverDelayedDuplicates();
    for (const { runtime } of this.phones) await runtime.syncNow();
  }

  private async assertReplicasMatchServer() {
    const reader = await createTestUser(this.server.testServer, this.site);
    const { rows: serverRows } = await pullAllRows(reader);
    for (const [index, phone] of this.phones.entries()) {
      assertSameRows(phone.runtime.replica.getState().rows, serverRows, `Phone ${index}`);
      await phone.restartApp();
      for (const user of phone.users) await phone.switchUser(user);
      await phone.runtime.waitUntilReplicaOpen();
      assertSameRows(phone.runtime.replica.getState().rows, serverRows, `Restarted phone ${index}`);
    }
    return serverRows;
  }

  private async assertInvariants(): Promise<SeedResult> {
    const { site, savedMutations, server, phones, killCount, serverRestartCount } = this;
    const log = { site, savedMutations, processedMutations: server.processedMutations };
    const serverRows = await this.assertReplicasMatchServer();
    assertExactlyOnce(log, serverRows);
    assertEarliestFinalStates(serverRows);
    const scheduledCheckCount = assertScheduledChecksKept(log, serverRows);
    const supersededCount = assertLosersNotified(log, serverRows);
    const rejectedCount = phones
      .flatMap(({ runtime }) => runtime.queue.getState().entries)
      .filter(({ state }) => state.status === 'rejected').length;

    // Closed batches have now left the window.
    server.clock.now += 8 * DAY_MS;
    for (const { runtime } of phones) await runtime.syncNow();
    await this.assertReplicasMatchServer();

    const mutationCount = savedMutations.size;
    return {
      mutationCount,
      rejectedCount,
      supersededCount,
      scheduledCheckCount,
      killCount,
      serverRestartCount,
    };
  }
}

/** Rejects when an invariant does not hold. A seed can run once per server. */
export async function runSimulation(server: SimulatedServer, seed: number): Promise<SeedResult> {
  server.clock.now = TEST_NOW;
  server.processedMutations.clear();
  const random = new SeededRandom(seed);
  const { testServer } = server;
  const { site, admin } = await createTestOrganization(testServer);
  const manager = await createTestUser(testServer, site, { role: 'manager' });
  const cook = await createTestUser(testServer, site);
  const porter = await createTestUser(testServer, site, { permissions: ['editCatalog'] });
  return new Simulation(seed, random, server, site, [
    new SimulatedPhone([cook, manager], server, random),
    new SimulatedPhone([admin], server, random),
    new SimulatedPhone([porter], server, random),
  ]).run();
}
