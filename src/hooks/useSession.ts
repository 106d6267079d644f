import type { Account, Site, User } from '@lidmark/domain';
import { createContext, use, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { getActiveAccount, isPinSetupRequired } from '../stores/sessionStore';
import { useAppRuntime } from './useAppRuntime';

export type Session =
  | { phase: 'signedOut' | 'locked' }
  | { phase: 'passwordChange' | 'pinSetup' | 'firstSync'; account: Account }
  | { phase: 'ready'; account: Account; site: Site };

/**
 * Screens read the session from context, not from its store: the root layout remounts them in the
 * same render in which the session changes, so they never render without their user or site.
 */
export const SessionContext = createContext<Session>({ phase: 'signedOut' });

/** For the root layout, which provides the result as `SessionContext`. */
export function useSessionFromStores(): Session {
  const { session, replica } = useAppRuntime();
  const account = useStore(session, getActiveAccount);
  const hasAccounts = useStore(session, (state) => state.accounts.length > 0);
  const needsPin = useStore(session, isPinSetupRequired);
  const syncedSiteId = useStore(replica, (state) =>
    state.syncedAt === null ? undefined : state.site?.id,
  );
  return useMemo(() => {
    if (!account) return { phase: hasAccounts ? 'locked' : 'signedOut' };
    if (account.user.mustChangePassword) return { phase: 'passwordChange', account };
    if (needsPin) return { phase: 'pinSetup', account };
    const site = account.sites.find(({ id }) => id === syncedSiteId);
    return site ? { phase: 'ready', account, site } : { phase: 'firstSync', account };
  }, [account, hasAccounts, needsPin, syncedSiteId]);
}

export function useAccount(): Account {
  const session = use(SessionContext);
  if (!('account' in session)) throw new Error(`No account in session phase ${session.phase}`);
  return session.account;
}

export function useUser(): User {
  return useAccount().user;
}

export function useSite(): Site {
  const session = use(SessionContext);
  if (session.phase !== 'ready') throw new Error(`No site in session phase ${session.phase}`);
  return session.site;
}

/** Returns a function from a user id to that person's name. */
export function usePersonNames(): (userId: string) => string {
  const { people } = useAccount();
  const namesById = useMemo(
    () => new Map(people.map((person) => [person.id, person.displayName])),
    [people],
  );
  return useCallback((userId) => namesById.get(userId) ?? 'A colleague', [namesById]);
}
