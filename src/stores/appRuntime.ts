import type { PrinterConfig } from '@lidmark/domain';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/device/interfaces';
import { createClockStore } from './clockStore';
import { IdleLock } from './IdleLock';
import { createMutationDispatcher } from './mutationDispatcher';
import { createPhotoUploads } from './photoUploads';
import { createPrintStore } from './printStore';
import { loadQueueStore } from './queueStore';
import { createReplicaStore } from './replicaStore';
import { getActiveSite, getSyncTarget, loadSessionStore } from './sessionStore';
import { loadStoredValues } from './storedValueStore';
import { createSyncStore } from './syncStore';

/** Every store of one device. Nothing is global, so a test can run several devices at once. */
export type AppRuntime = Awaited<ReturnType<typeof loadAppRuntime>>;

/** Reads the device's stored state. Nothing runs in the background until `start`. */
export async function loadAppRuntime(services: AppServices) {
  const { storage } = services;
  const [session, queue, storedValues] = await Promise.all([
    loadSessionStore(services),
    loadQueueStore(storage),
    loadStoredValues(storage),
  ]);
  const printerConfig = storedValues.getStore<PrinterConfig | null>('printerConfig', null);
  const isClockWrong = storedValues.getStore('isClockWrong', false);
  const replica = createReplicaStore(storage, queue);
  const clock = createClockStore(services);
  const idleLock = new IdleLock(session, services);

  function openActiveSite(): Promise<void> {
    const state = session.getState();
    const siteIds = state.accounts.flatMap((account) => account.sites.map((site) => site.id));
    // A deletion that storage refuses is repeated at the next session change or start.
    return replica
      .getState()
      .openSite(getSyncTarget(state, replica.getState().site?.id)?.site, new Set(siteIds))
      .catch(() => undefined);
  }
  let replicaOpening = openActiveSite();
  const waitUntilReplicaOpen = () => replicaOpening;
  await replicaOpening;

  const sync = createSyncStore({
    services,
    session,
    queue,
    replica,
    isClockWrong,
    waitUntilReplicaOpen,
  });
  const { scheduler } = sync.getState();
  const photoUploads = createPhotoUploads({ services, session, storedValues });

  sync.subscribe((state, previousState) => {
    const hasRecovered = previousState.failure !== null && state.failure === null;
    if (hasRecovered) photoUploads.scheduler.requestSync();
  });

  session.subscribe((state, previousState) => {
    replicaOpening = openActiveSite();
    const hasSwitched =
      state.activeUserId !== previousState.activeUserId ||
      getActiveSite(state)?.id !== getActiveSite(previousState)?.id;
    if (hasSwitched) scheduler.requestSync();
  });

  const dispatcher = createMutationDispatcher({
    queue,
    replica,
    getCurrentTime: () => services.getCurrentTime(),
    onEnqueued: () => scheduler.requestSync(),
  });
  const print = createPrintStore({
    printer: services.printer,
    printerConfig,
    isClockWrong,
    dispatcher,
    storedValues,
    getCurrentTime: () => services.getCurrentTime(),
  });

  function startRuntime(): Unsubscribe {
    const stopTicking = clock.getState().startTicking();
    const stopSyncing = scheduler.start(services);
    const stopUploading = photoUploads.scheduler.start(services);
    const stopIdleLock = idleLock.start();
    return () => {
      stopIdleLock();
      stopTicking();
      stopSyncing();
      stopUploading();
    };
  }

  return {
    services,
    session,
    queue,
    replica,
    sync,
    clock,
    idleLock,
    print,
    photoUploads,
    storedValues,
    printerConfig,
    isClockWrong,
    dispatcher,
    waitUntilReplicaOpen,
    syncNow: () => scheduler.syncNow(),
    start: startRuntime,
  };
}
