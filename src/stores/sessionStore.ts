import type { Account, Credentials, Site } from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/AppServices';
import { AuthorizedApi, type SessionEndReason } from '../services/session/AuthorizedApi';
import { PinVault, type PinCheck } from '../services/session/PinVault';
import { readVersionedJson, writeVersionedJson } from '../services/storage/versionedJson';
import { createSerialQueue } from '../utils/serialQueue';

const STORAGE_KEY = 'session';

interface StoredSession {
  /** Everyone who is signed in on this device. */
  accounts: Account[];
  /** Null when nobody is signed in, or while a shared device shows its name picker. */
  activeUserId: string | null;
  siteIdByUserId: Record<string, string>;
  /** The users who can unlock the device with a PIN. The others need their password. */
  pinUserIds: string[];
}

export interface SessionState extends StoredSession {
  /** Why the server ended the active user's session, until the next sign-in. */
  endReason: SessionEndReason | null;
  authorizedApi: AuthorizedApi;
  /** Also deletes the user's PIN, so that a forgotten one can be replaced. */
  signIn(credentials: Credentials): Promise<void>;
  signOut(userId: string): Promise<void>;
  /** Sets the active user's PIN. */
  setPin(pin: string): Promise<void>;
  /** Shows the name picker. */
  lockDevice(): Promise<void>;
  unlockDevice(userId: string, pin: string): Promise<PinCheck>;
  selectSite(siteId: string): Promise<void>;
  /** Replaces the cached copy of a signed-in user's account. */
  updateAccount(account: Account): Promise<void>;
  refreshAccount(userId: string): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function getActiveAccount(state: SessionState): Account | undefined {
  return state.accounts.find((account) => account.user.id === state.activeUserId);
}

function getSelectedSite({ siteIdByUserId }: StoredSession, account: Account): Site | undefined {
  return account.sites.find(({ id }) => id === siteIdByUserId[account.user.id]) ?? account.sites[0];
}

export function getActiveSite(state: SessionState): Site | undefined {
  const account = getActiveAccount(state);
  if (!account || account.user.mustChangePassword) return undefined;
  return getSelectedSite(state, account);
}

/**
 * Whose site the device keeps open and pulls. A locked device stays on the site that it showed, so
 * that its alarms still sound and the next person finds it up to date.
 */
export function getSyncTarget(
  state: SessionState,
  openSiteId: string | undefined,
): { account: Account; site: Site } | undefined {
  const activeAccount = getActiveAccount(state);
  if (activeAccount) {
    const site = getActiveSite(state);
    return site && { account: activeAccount, site };
  }
  const targets = state.accounts.flatMap((account) => {
    const site =
      account.sites.find(({ id }) => id === openSiteId) ?? getSelectedSite(state, account);
    return site && !account.user.mustChangePassword ? { account, site } : [];
  });
  return targets.find(({ site }) => site.id === openSiteId) ?? targets[0];
}

export function isSharedDevice({ accounts }: Pick<SessionState, 'accounts'>): boolean {
  return accounts.length > 1;
}

export function isPinSetupRequired(state: SessionState): boolean {
  const { activeUserId, pinUserIds } = state;
  return isSharedDevice(state) && activeUserId !== null && !pinUserIds.includes(activeUserId);
}

async function readStoredSession({ storage }: AppServices): Promise<StoredSession> {
  const session: StoredSession = {
    accounts: [],
    activeUserId: null,
    siteIdByUserId: {},
    pinUserIds: [],
    ...(await readVersionedJson<StoredSession>(storage, STORAGE_KEY)),
  };
  // The stored lock also holds for a last remaining account, whose colleague has just signed out.
  return isSharedDevice(session) ? { ...session, activeUserId: null } : session;
}

export async function loadSessionStore(services: AppServices): Promise<SessionStore> {
  const { api, storage, secureStorage } = services;
  const storedSession = await readStoredSession(services);
  const pinVault = new PinVault(secureStorage, services.getRandomBytes);
  const runSerially = createSerialQueue();

  return createStore((set, get) => {
    /** Shows the change at once, since ending a session must not depend on a storage write. */
    function updateSession(changes: Partial<SessionState>): Promise<void> {
      set(changes);
      return runSerially(() => {
        const { accounts, activeUserId, siteIdByUserId, pinUserIds } = get();
        const session: StoredSession = { accounts, activeUserId, siteIdByUserId, pinUserIds };
        return writeVersionedJson(storage, STORAGE_KEY, session);
      });
    }

    function listOtherAccounts(userId: string): Account[] {
      return get().accounts.filter((account) => account.user.id !== userId);
    }

    function listOtherPinUserIds(userId: string): string[] {
      return get().pinUserIds.filter((id) => id !== userId);
    }

    /** The secrets are deleted even when storage refuses the session's write. */
    async function removeAccount(userId: string, endReason: SessionEndReason | null) {
      const isActive = get().activeUserId === userId;
      await Promise.all([
        updateSession({
          accounts: listOtherAccounts(userId),
          pinUserIds: listOtherPinUserIds(userId),
          ...(isActive ? { activeUserId: null, endReason } : {}),
        }),
        pinVault.deletePin(userId),
        endReason ? authorizedApi.deleteTokens(userId) : authorizedApi.revokeTokens(userId),
      ]);
    }

    const authorizedApi: AuthorizedApi = new AuthorizedApi(api, secureStorage, removeAccount);

    return {
      ...storedSession,
      endReason: null,
      authorizedApi,

      async signIn(credentials) {
        const { account, ...tokens } = await api.callRoute('login', { body: credentials });
        const userId = account.user.id;
        await authorizedApi.saveTokens(userId, tokens);
        await pinVault.deletePin(userId);
        await updateSession({
          accounts: [...listOtherAccounts(userId), account],
          pinUserIds: listOtherPinUserIds(userId),
          activeUserId: userId,
          endReason: null,
        });
      },

      signOut: (userId) => removeAccount(userId, null),

      async setPin(pin) {
        const userId = get().activeUserId;
        if (userId === null) return;
        await pinVault.savePin(userId, pin);
        await updateSession({ pinUserIds: [...listOtherPinUserIds(userId), userId] });
      },

      lockDevice: () => updateSession({ activeUserId: null }),

      async unlockDevice(userId, pin) {
        const check = await pinVault.checkPin(userId, pin);
        // The server can end the user's session while the PIN is being checked.
        if (!get().pinUserIds.includes(userId))
          return { isCorrect: false, remainingAttemptCount: 0 };
        if (check.isCorrect) await updateSession({ activeUserId: userId, endReason: null });
        else if (check.remainingAttemptCount === 0) {
          await updateSession({ pinUserIds: listOtherPinUserIds(userId) });
        }
        return check;
      },

      async selectSite(siteId) {
        const { activeUserId, siteIdByUserId } = get();
        if (activeUserId === null) return;
        await updateSession({ siteIdByUserId: { ...siteIdByUserId, [activeUserId]: siteId } });
      },

      async updateAccount(account) {
        const { accounts, siteIdByUserId } = get();
        const userId = account.user.id;
        const previousAccount = accounts.find(({ user }) => user.id === userId);
        if (!previousAccount) return;
        // The current site is stored, so that a new site that sorts first does not replace it.
        const site = getSelectedSite(get(), previousAccount);
        await updateSession({
          accounts: accounts.map((current) => (current === previousAccount ? account : current)),
          siteIdByUserId: site ? { ...siteIdByUserId, [userId]: site.id } : siteIdByUserId,
        });
      },

      async refreshAccount(userId) {
        const account = await authorizedApi.callRoute(userId, 'getAccount', {});
        // A device without a site polls its accounts, and an unchanged one needs no write or render.
        const cachedAccount = get().accounts.find(({ user }) => user.id === userId);
        if (JSON.stringify(account) !== JSON.stringify(cachedAccount)) {
          await get().updateAccount(account);
        }
      },
    };
  });
}
