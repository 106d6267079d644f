import type { RouteInput, RouteName, RouteOutput } from '@lidmark/domain';

/** The server's routes. Rejects with `DomainError` for a refusal and `NetworkError` otherwise. */
export interface Api {
  callRoute<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    accessToken?: string,
  ): Promise<RouteOutput<Name>>;
}

/** No response from the Lidmark server: a timeout, a connection error or a proxy's error page. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
