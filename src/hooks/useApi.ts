import type { RouteInput, RouteName, RouteOutput } from '@lidmark/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppRuntime } from './useAppRuntime';
import { useUser } from './useSession';

type RouteCaller = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
) => Promise<RouteOutput<Name>>;

/** Returns a function that calls the server as the signed-in user. */
export function useApi(): RouteCaller {
  const { authorizedApi } = useAppRuntime().session.getState();
  const userId = useUser().id;
  return useCallback(
    (name, input) => authorizedApi.callRoute(userId, name, input),
    [authorizedApi, userId],
  );
}

/** Reads from the server. The query key is `[name, input]`, and each account has its own cache. */
export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<RouteOutput<Name>> {
  const callRoute = useApi();
  return useQuery({ queryKey: [name, input], queryFn: () => callRoute(name, input), enabled });
}
