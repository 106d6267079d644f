import { describePrinterFault } from '../../src/services/printer/describePrinterFault';

test.each(['unreachable', 'timeout'] as const)('describes %s as offline', (fault) => {
  expect(describePrinterFault(fault)).toBe('Printer offline – retry');
});

test.each([
  ['mediaOut', 'out of labels'],
  ['ribbonOut', 'out of ribbon'],
  ['headOpen', 'lid open'],
  ['paused', 'paused'],
] as const)('names the cause of %s', (fault, cause) => {
  expect(describePrinterFault(fault)).toContain(cause);
});
