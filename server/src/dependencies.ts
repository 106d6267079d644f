import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

export interface Clock {
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
}

export const systemClock: Clock = { getCurrentTime: () => Date.now() };

export interface ServerDependencies {
  config: ServerConfig;
  database: Database;
  mailer: Mailer;
  clock: Clock;
}
