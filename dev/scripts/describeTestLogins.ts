import { DEMO_LOGINS } from '../demo/logins';

export function describeTestLogins(): string {
  const lines = Object.entries(DEMO_LOGINS).map(
    ([role, { email, password }]) => `  ${role.padEnd(9)}${email.padEnd(23)}${password}`,
  );
  return `Test logins\n${lines.join('\n')}\n`;
}
