import { DomainError, type RouteInput, type RouteName } from '@lidmark/domain';
import type { SeededRandom } from '../../../dev/demo/SeededRandom';
import { NetworkError, type Api } from '../../../src/services/api/Api';

const FAULT_PROBABILITY = 0.12;

/** Throws `error` again unless it is a refusal or a lost connection. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof DomainError || error instanceof NetworkError)) throw error;
}

/** One phone's connection. It drops requests, drops responses and duplicates requests. */
export class FaultyTransport implements Api {
  isOffline = false;
  hasFaults = false;
  /** Runs once, after the server has handled the next request and before its response arrives. */
  onNextResponse: (() => Promise<unknown>) | null = null;
  private readonly delayedDuplicates: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly server: Api,
    private readonly random: SeededRandom,
  ) {}

  async callRoute<Name extends RouteName>(name: Name, input: RouteInput<Name>, token?: string) {
    const sendRequest = () => this.server.callRoute(name, input, token);
    if (this.isOffline || this.drawFault()) throw new NetworkError(`Request ${name} was dropped`);
    if (this.drawFault()) await sendRequest().catch(ignoreApiError);
    if (name !== 'login' && this.drawFault()) this.delayedDuplicates.push(sendRequest);

    const output = await sendRequest();
    const { onNextResponse } = this;
    this.onNextResponse = null;
    await onNextResponse?.();
    if (this.drawFault()) throw new NetworkError(`Response of ${name} was dropped`);
    return output;
  }

  async deliverDelayedDuplicates(): Promise<void> {
    for (const sendRequest of this.delayedDuplicates.splice(0)) {
      await sendRequest().catch(ignoreApiError);
    }
  }

  private drawFault(): boolean {
    return this.hasFaults && this.random.drawBoolean(FAULT_PROBABILITY);
  }
}
