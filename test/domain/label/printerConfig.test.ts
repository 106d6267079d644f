import { DEFAULT_LABEL_FORMAT, printerConfigSchema } from '@lidmark/domain';

function parseConfig(overrides: object) {
  const config = { ...DEFAULT_LABEL_FORMAT, host: '192.0.2.1', port: 9100, ...overrides };
  return printerConfigSchema.safeParse(config);
}

test.each([
  [' 192.168.1.50 ', '192.168.1.50'],
  ['192.168.001.050', '192.168.1.50'],
  ['192,168,0,50', '192.168.0.50'],
  ['http://192.168.1.50/index.html', '192.168.1.50'],
  ['Kitchen-Zebra.local', 'kitchen-zebra.local'],
  ['fd00::50', 'fd00::50'],
])('reads the host %j as %j', (host, expectedHost) => {
  expect(parseConfig({ host }).data?.host).toBe(expectedHost);
});

test.each([
  [{ host: ' ' }, 'Enter the printer’s address'],
  [{ host: '192.168.1' }, 'Enter an address like 192.168.1.50'],
  [{ host: '192.168.1.256' }, 'Enter an address like 192.168.1.50'],
  [{ host: 'kitchen printer' }, 'Enter an address like 192.168.1.50'],
  [{ host: '192.168.1.50:9100' }, 'Put the number after the colon in Port'],
  [{ port: 65536 }, 'Enter a port from 1 to 65535. Most printers use 9100'],
  [{ labelWidthMm: 30 }, 'Enter a width from 50 to 104 mm'],
  [{ dpi: 600 }, 'Choose 203 or 300 dpi'],
])('rejects %j with one message', (overrides, message) => {
  expect(parseConfig(overrides).error?.issues.map((issue) => issue.message)).toEqual([message]);
});
