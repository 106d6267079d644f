import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { finished } from 'node:stream/promises';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

interface ServerProcessOptions {
  /** The arguments of `node` that name the entry point. */
  nodeArguments: string[];
  environment: Record<string, string>;
  /** The server's standard output is appended to it. */
  logFile: string;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The variables of a production instance behind a TLS proxy, on a free loopback port. */
export function buildProductionEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TOKEN_SECRET: crypto.randomUUID(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@lidmark.test',
    TLS_PROXY_ADDRESSES: '127.0.0.1',
  };
}

/** Starts the server as a child process, and resolves once its log says that it listens. */
export async function startServerProcess(options: ServerProcessOptions) {
  const child = spawn(process.execPath, options.nodeArguments, {
    cwd: REPOSITORY_DIRECTORY,
    env: { NODE_ENV: 'production', ...options.environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const log = child.stdout.pipe(createWriteStream(options.logFile, { flags: 'a' }));
  const exitCode = Promise.all([once(child, 'exit'), finished(log)]).then(() => child.exitCode);
  const lines = createInterface({ input: child.stdout });

  /** Resolves with the first later log line that matches `pattern`. */
  function waitForLogLine(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      lines.on('line', function matchLine(line) {
        const match = pattern.exec(line);
        if (!match) return;
        lines.off('line', matchLine);
        resolve(match);
      });
      exitCode.then(
        (code) => reject(new Error(`Server exited with ${code} before ${pattern}`)),
        reject,
      );
    });
  }

  const [url] = await waitForLogLine(/(?<=Server listening at )[^"]+/);
  return {
    url,
    waitForLogLine,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Sends `signal` and resolves with the exit code, which is null after a fatal signal. */
    stopProcess(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return exitCode;
    },
  };
}
