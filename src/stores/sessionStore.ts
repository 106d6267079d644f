import type { Account, Credentials, Site } from '@lidmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/AppServices';
import { AuthorizedApi, type SessionEndReason } from '../services/session/AuthorizedApi';
import { readVersionedJson, writeVersionedJson } from '../services/storage/versionedJson';
import { createSerialQueue } from '../utils/serialQueue';

const STORAGE_KEY = 'session';

interface StoredSession {
  /** Everyone who is signed in on this device. */
  accounts: Account[];
  siteIdByUserId: Record<string, string>;
}

export interface SessionState extends StoredSession {
  /** Null when nobody is signed in, or while a shared device shows its name picker. */
  activeUserId: string | null;
  /** Why the server ended the active user's session, until the next sign-in. */
  endReason: SessionEndReason | null;
  authorizedApi: AuthorizedApi;
  signIn(credentials: Credentials): Promise<void>;
  signOut(userId: string): Promise<void>;
  setActiveUser(userId: string | null): void;
  selectSite(siteId: string): Promise<void>;
  /** Replaces the cached copy of a signed-in user's account. */
  updateAccount(account: Account): Promise<void>;
  refreshAccount(userId: string): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function getActiveAccount(state: SessionState): Account | undefined {
  return state.accounts.find((account) => account.user.id === state.activeUserId);
}

export function getActiveSite(state: SessionState): Site | undefined {
  const account = getActiveAccount(state);
  if (!account || account.user.mustChangePassword) return undefined;
  const siteId = state.siteIdByUserId[account.user.id];
  return account.sites.find((site) => site.id === siteId) ?? account.sites[0];
}

export async function loadSessionStore(services: AppServices): Promise<SessionStore> {
  const { api, storage, secureStorage } = services;
  const stored = await readVersionedJson<StoredSession>(storage, STORAGE_KEY);
  const [firstAccount, ...otherAccounts] = stored?.accounts ?? [];
  const runSerially = createSerialQueue();

  return createStore((set, get) => {
    /** Shows the change at once, since ending a session must not depend on a storage write. */
    function updateSession(changes: Partial<SessionState>): Promise<void> {
      set(changes);
      return runSerially(() => {
        const { accounts, siteIdByUserId } = get();
        return writeVersionedJson(storage, STORAGE_KEY, { accounts, siteIdByUserId });
      });
    }

    function listOtherAccounts(userId: string): Account[] {
      return get().accounts.filter((account) => account.user.id !== userId);
    }

    function removeAccount(userId: string, endReason: SessionEndReason | null): Promise<void> {
      const isActive = get().activeUserId === userId;
      return updateSession({
        accounts: listOtherAccounts(userId),
        ...(isActive ? { activeUserId: null, endReason } : {}),
      });
    }

    const authorizedApi: AuthorizedApi = new AuthorizedApi(
      api,
      secureStorage,
      async (userId, reason) => {
        await removeAccount(userId, reason);
        await authorizedApi.deleteTokens(userId);
      },
    );

    return {
      accounts: stored?.accounts ?? [],
      siteIdByUserId: stored?.siteIdByUserId ?? {},
      activeUserId: firstAccount && otherAccounts.length === 0 ? firstAccount.user.id : null,
      endReason: null,
      authorizedApi,

      async signIn(credentials) {
        const { account, ...tokens } = await api.callRoute('login', { body: credentials });
        await authorizedApi.saveTokens(account.user.id, tokens);
        await updateSession({
          accounts: [...listOtherAccounts(account.user.id), account],
          activeUserId: account.user.id,
          endReason: null,
        });
      },

      async signOut(userId) {
        await removeAccount(userId, null);
        await authorizedApi.revokeTokens(userId);
      },

      setActiveUser: (activeUserId) => set({ activeUserId, endReason: null }),

      async selectSite(siteId) {
        const { activeUserId, siteIdByUserId } = get();
        if (activeUserId === null) return;
        await updateSession({ siteIdByUserId: { ...siteIdByUserId, [activeUserId]: siteId } });
      },

      updateAccount: (account) =>
        updateSession({
          accounts: get().accounts.map((current) =>
            current.user.id === account.user.id ? account : current,
          ),
        }),

      async refreshAccount(userId) {
        await get().updateAccount(await authorizedApi.callRoute(userId, 'getAccount', {}));
      },
    };
  });
}
