import path from 'node:path';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_PORT = 8082;
const PHONE_METRO_PORT = 8081;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The project uses no Expo account or service. Headless mode skips a DevTools download. */
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function buildPreviewCommand(environment: Record<string, string> = {}) {
  return {
    name: 'preview',
    command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...EXPO_ENVIRONMENT, ...environment },
  };
}

export function getPhoneMetroUrl(phoneHost: string | undefined): string {
  return `http://${phoneHost ?? 'localhost'}:${PHONE_METRO_PORT}`;
}

export function buildPhoneCommand(apiUrl: string, phoneHost: string | undefined) {
  const hostOption = phoneHost ? '--lan' : '--localhost';
  return {
    name: 'phone',
    command: `expo start --dev-client ${hostOption} --port ${PHONE_METRO_PORT}`,
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost },
  };
}

/** Runs until a signal arrives or one bundler exits, and then stops the others. */
export async function runBundlers(commands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(commands, { killOthersOn: ['failure', 'success'] });
  await result.catch(() => {
    process.exitCode = 1;
  });
}
