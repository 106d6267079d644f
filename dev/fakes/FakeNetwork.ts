import { DomainError, type RouteName } from '@lidmark/domain';
import { NetworkError, type Api } from '../../src/services/api/Api';
import type { NetworkMonitor } from '../../src/services/device/interfaces';
import { Emitter } from './Emitter';

/**
 * - `offline`: airplane mode. The monitor reports it and calls fail.
 * - `unreachable`: Wi-Fi without a route to the server. The monitor reports a connection.
 * - `slow`: each call is delayed by `latencyMs`.
 * - `stalled`: calls wait until the condition changes, which keeps a loading state on screen.
 * - `failing`: the server answers 500.
 * - `losingResponses`: the server handles each call, but its response never arrives.
 */
export type NetworkCondition =
  'online' | 'offline' | 'unreachable' | 'slow' | 'stalled' | 'failing' | 'losingResponses';

/** One device's connection: both the network monitor and the `Api` that is subject to it. */
export class FakeNetwork extends Emitter<boolean> implements NetworkMonitor {
  latencyMs = 2_500;
  /** The name of every route that the app called, in order. */
  readonly calledRoutes: RouteName[] = [];
  private condition: NetworkCondition = 'online';
  private stalledCallResolvers: (() => void)[] = [];

  getCondition(): NetworkCondition {
    return this.condition;
  }

  setCondition(condition: NetworkCondition): void {
    this.condition = condition;
    for (const resolve of this.stalledCallResolvers.splice(0)) resolve();
    this.emit(condition !== 'offline');
  }

  wrapApi(api: Api): Api {
    return {
      callRoute: async (name, input, accessToken) => {
        this.calledRoutes.push(name);
        await this.transmitRequest(name);
        const output = await api.callRoute(name, input, accessToken);
        if (this.condition === 'losingResponses') {
          throw new NetworkError(`Response of route ${name} was dropped`);
        }
        return output;
      },
    };
  }

  private async transmitRequest(name: RouteName): Promise<void> {
    while (this.condition === 'stalled') {
      await new Promise<void>((resolve) => this.stalledCallResolvers.push(resolve));
    }
    if (this.condition === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    }
    if (this.condition === 'offline' || this.condition === 'unreachable') {
      throw new NetworkError(`Route ${name} failed: network condition is ${this.condition}`);
    }
    if (this.condition === 'failing') {
      throw new DomainError('server_error', `Route ${name} failed: network condition is failing`);
    }
  }
}
