import { createNodeSocket } from '../../dev/printer/createNodeSocket';
import {
  createTcpLabelPrinter,
  type TcpLabelPrinterOptions,
} from '../../src/services/printer/createTcpLabelPrinter';
import {
  startLoopbackPrinter,
  type LoopbackPrinterBehavior,
} from '../support/printer/startLoopbackPrinter';

const JOBS = ['^XA^FDone^FS^XZ', '^XA^FDtwo^FS^XZ'];
/** Larger than the kernel's socket buffers, so its write completes only if the peer reads it. */
const BLOCKING_JOB = `^XA${' '.repeat(32_000_000)}^XZ`;

let device: Awaited<ReturnType<typeof startLoopbackPrinter>>;

async function setUpPrinter(behavior?: LoopbackPrinterBehavior, options?: TcpLabelPrinterOptions) {
  device = await startLoopbackPrinter(behavior);
  return createTcpLabelPrinter(createNodeSocket, options);
}

afterEach(() => device.close());

test('delivers every job in order over one connection', async () => {
  const printer = await setUpPrinter();
  const result = await printer.printJobs(device.address, JOBS);
  expect(result).toEqual({ writtenCount: 2, fault: null });
  expect(device.jobs).toEqual(JOBS);
  expect(device.connections).toEqual(['opened', 'ended']);
});

test('reports progress after each job', async () => {
  const printer = await setUpPrinter();
  const onProgress = jest.fn();
  await printer.printJobs(device.address, JOBS, onProgress);
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

test('reports a refused connection as unreachable', async () => {
  const printer = await setUpPrinter();
  await device.close();
  const result = await printer.printJobs(device.address, JOBS);
  expect(result).toEqual({ writtenCount: 0, fault: 'unreachable' });
});

test('times out when the printer stops reading', async () => {
  const printer = await setUpPrinter({ stopReadingAfterJobs: 2 }, { timeoutMs: 500 });
  const result = await printer.printJobs(device.address, [...JOBS, BLOCKING_JOB]);
  expect(result).toEqual({ writtenCount: 2, fault: 'timeout' });
});

test('sends no job to a printer that has stopped answering status queries', async () => {
  const printer = await setUpPrinter({}, { timeoutMs: 500 });
  await printer.queryStatus(device.address);
  device.behavior.isSilent = true;
  const result = await printer.printJobs(device.address, JOBS);
  expect(result).toEqual({ writtenCount: 0, fault: 'timeout' });
  expect(device.jobs).toEqual([]);
});

test.each([
  [0x1, 'mediaOut'],
  [0x2, 'ribbonOut'],
  [0x5, 'headOpen'],
  [0x10000, 'paused'],
  [0x10001, 'mediaOut'],
  [0x10, 'deviceError'],
])('sends no job when the error bits are %d and reports %s', async (errorBits, fault) => {
  const printer = await setUpPrinter({ errorBits });
  const result = await printer.printJobs(device.address, JOBS);
  expect(result).toEqual({ writtenCount: 0, fault });
  expect(device.jobs).toEqual([]);
});

test('counts 2 of 5 jobs and does not reconnect when the connection resets in the third', async () => {
  const printer = await setUpPrinter({ resetAfterJobs: 2 });
  const result = await printer.printJobs(device.address, [...JOBS, BLOCKING_JOB, ...JOBS]);
  expect(result).toEqual({ writtenCount: 2, fault: 'connectionLost' });
  expect(device.connections).toEqual(['opened']);
});

test('prints on a printer that never answers the status query', async () => {
  const printer = await setUpPrinter({ isSilent: true }, { replyTimeoutMs: 20 });
  const result = await printer.printJobs(device.address, JOBS);
  expect(result).toEqual({ writtenCount: 2, fault: null });
  expect(device.jobs).toEqual(JOBS);
});

test('queries a silent printer only before its first print', async () => {
  const printer = await setUpPrinter({ isSilent: true }, { replyTimeoutMs: 20 });
  await printer.printJobs(device.address, JOBS);
  await printer.printJobs(device.address, JOBS);
  expect(device.queries).toEqual(['~HQES']);
});

test('checks the status again once a silent printer answers queryStatus', async () => {
  const printer = await setUpPrinter({ isSilent: true }, { replyTimeoutMs: 300 });
  await printer.printJobs(device.address, JOBS);
  Object.assign(device.behavior, { isSilent: false, errorBits: 0x1 });
  await printer.queryStatus(device.address);
  expect((await printer.printJobs(device.address, JOBS)).fault).toBe('mediaOut');
});

test('closes each connection before opening the next for concurrent calls', async () => {
  const printer = await setUpPrinter();
  await Promise.all([printer.printJobs(device.address, JOBS), printer.queryStatus(device.address)]);
  expect(device.connections).toEqual(['opened', 'ended', 'opened', 'ended']);
});

test('reads the resolution from the identification reply', async () => {
  const printer = await setUpPrinter();
  expect(await printer.queryStatus(device.address)).toEqual({ fault: null, dotsPerMm: 8 });
});
