import { spawnSync } from 'node:child_process';
import { ALLERGENS } from '@lidmark/domain';
import { extractLabelText } from '../support/printer/extractLabelText';

function runRenderLabel(commandArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', 'dev/renderLabel.ts', '--item-name', 'Soup'];
  return spawnSync(process.execPath, [...nodeArguments, ...commandArguments], { encoding: 'utf8' });
}

test('writes only the ZPL job to stdout', () => {
  const { status, stdout } = runRenderLabel(['--allergens', 'milk,celery']);
  expect(status).toBe(0);
  expect(stdout).toMatch(/^\^XA[\s\S]*\^XZ\n$/);
  expect(extractLabelText(stdout)).toContain('CELERY, MILK');
});

test('keeps the allergens of a repeated --allergens option', () => {
  const { stdout } = runRenderLabel(['--allergens', 'milk', '--allergens', 'celery']);
  expect(extractLabelText(stdout)).toContain('CELERY, MILK');
});

test.each([
  [['--allergens', 'nuts'], 'unknown value "nuts"'],
  [['--allergens', ALLERGENS.join(), '--label-size', '51x25'], 'do not fit'],
])('exits with status 1 and no ZPL for %j', (commandArguments, message) => {
  const { status, stdout, stderr } = runRenderLabel(commandArguments);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain(message);
});
