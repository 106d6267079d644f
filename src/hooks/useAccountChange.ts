import type { Account, RouteInput, RouteName, RouteOutput } from '@lidmark/domain';
import { useApi } from './useApi';
import { useAppRuntime } from './useAppRuntime';

type AccountRouteName = {
  [Name in RouteName]: RouteOutput<Name> extends Account ? Name : never;
}[RouteName];

/** Returns a function that calls a route which responds with the account, and stores the result. */
export function useAccountChange() {
  const callRoute = useApi();
  const { session } = useAppRuntime();
  return async <Name extends AccountRouteName>(name: Name, input: RouteInput<Name>) =>
    session.getState().updateAccount(await callRoute(name, input));
}
