import type { MutationIntent } from '@lidmark/domain';
import { useCallback } from 'react';
import { runAction } from '../utils/runAction';
import { useAppRuntime } from './useAppRuntime';
import { useSite, useUser } from './useSession';

/** Returns a function that stores all of `intents` and resolves to true, or shows why it cannot. */
export function useDispatch(): (...intents: MutationIntent[]) => Promise<boolean> {
  const { dispatcher } = useAppRuntime();
  const actor = useUser();
  const siteId = useSite().id;
  return useCallback(
    (...intents) => runAction(() => dispatcher.dispatchMutations({ actor, siteId }, intents)),
    [dispatcher, actor, siteId],
  );
}
