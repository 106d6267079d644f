import type { Mutation, MutationResult, RouteInput, RouteName } from '@lidmark/domain';
import { NetworkError, type Api } from '../../../src/services/api/Api';
import { TEST_NOW } from '../../support/domain';
import { startServerInstance, startTestServer, type TestServer } from '../../support/server';

export interface ProcessedMutation {
  mutation: Mutation;
  receivedAt: number;
}

type ServerInstance = Awaited<ReturnType<typeof startServerInstance>>;

/** The real server and PostgreSQL on a manual clock. It records the order of first deliveries. */
export class SimulatedServer implements Api {
  readonly processedMutations = new Map<string, ProcessedMutation>();

  private constructor(
    readonly testServer: TestServer,
    readonly clock: { now: number },
    private instance: ServerInstance | null,
  ) {}

  static async start(): Promise<SimulatedServer> {
    const clock = { now: TEST_NOW };
    const testServer = await startTestServer({ clock: { getCurrentTime: () => clock.now } });
    return new SimulatedServer(
      testServer,
      clock,
      await startServerInstance(testServer.dependencies),
    );
  }

  async callRoute<Name extends RouteName>(name: Name, input: RouteInput<Name>, token?: string) {
    if (!this.instance) throw new NetworkError(`Route ${name} failed: the server is stopped`);
    const output = await this.instance.api.callRoute(name, input, token);
    if (name === 'pushMutations') {
      const { body } = input as { body: { mutations: Mutation[] } };
      const { results } = output as { results: MutationResult[] };
      for (const mutation of body.mutations.slice(0, results.length)) {
        if (this.processedMutations.has(mutation.id)) continue;
        this.processedMutations.set(mutation.id, { mutation, receivedAt: this.clock.now });
      }
    }
    return output;
  }

  async stopInstance(): Promise<void> {
    await this.instance?.close();
    this.instance = null;
  }

  async startInstance(): Promise<void> {
    this.instance ??= await startServerInstance(this.testServer.dependencies);
  }

  async close(): Promise<void> {
    await this.stopInstance();
    await this.testServer.close();
  }
}
