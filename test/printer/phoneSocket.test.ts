import { buildStatusReply } from '../../dev/printer/zplProtocol';
import { createTcpLabelPrinter } from '../../src/services/printer/createTcpLabelPrinter';
import { StrictPhoneSocket, type PhoneSocketScenario } from '../support/printer/StrictPhoneSocket';

const ADDRESS = { host: '192.0.2.1', port: 9100 };
const JOBS = ['one', 'two', 'three', 'four', 'five'].map((text) => `^XA^FD${text}^FS^XZ`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  async function printWithScenario(scenario: Omit<PhoneSocketScenario, 'platform'>) {
    const sockets: StrictPhoneSocket[] = [];
    const printer = createTcpLabelPrinter((options, onConnect) => {
      const socket = new StrictPhoneSocket(options, onConnect, { ...scenario, platform });
      sockets.push(socket);
      return socket;
    });
    const pendingResult = printer.printJobs(ADDRESS, JOBS);
    await jest.runAllTimersAsync();
    const [socket] = sockets;
    if (!socket || sockets.length > 1) throw new Error(`Expected 1 socket, got ${sockets.length}`);
    return { result: await pendingResult, socket };
  }

  test('delivers every job before closing the socket', async () => {
    const { result, socket } = await printWithScenario({});
    expect(result).toEqual({ writtenCount: 5, fault: null });
    expect(socket).toMatchObject({ deliveredJobs: JOBS, state: 'closed', violations: [] });
  });

  test('reports an error without a code as unreachable', async () => {
    const { result, socket } = await printWithScenario({ connection: 'refused' });
    expect(result).toEqual({ writtenCount: 0, fault: 'unreachable' });
    expect(socket.violations).toEqual([]);
  });

  test('lets the native connect timeout fire before its own deadline', async () => {
    const { result, socket } = await printWithScenario({ connection: 'unanswered' });
    expect(result.fault).toBe('unreachable');
    expect(socket.violations).toEqual([]);
  });

  test('times out after 5 s without destroying a socket that is still connecting', async () => {
    const startedAt = jest.now();
    const { result, socket } = await printWithScenario({ connection: 'stalled' });
    expect(result).toEqual({ writtenCount: 0, fault: 'timeout' });
    expect(jest.now() - startedAt).toBe(5000);
    expect(socket.violations).toEqual([]);
  });

  test('releases a connection that opens after the deadline without printing', async () => {
    const { socket } = await printWithScenario({ connection: 'stalled' });
    socket.completeConnect();
    await jest.runAllTimersAsync();
    expect(socket).toMatchObject({ deliveredJobs: [], state: 'closed', violations: [] });
  });

  test.each([
    ['error', 'connectionLost'],
    ['noCallback', 'timeout'],
  ] as const)('counts 2 jobs when the third write ends in %s', async (failure, fault) => {
    const { result, socket } = await printWithScenario({ failingJob: { index: 2, failure } });
    expect(result).toEqual({ writtenCount: 2, fault });
    expect(socket).toMatchObject({ state: 'closed', violations: [] });
  });

  test('parses a status reply that arrives one byte at a time', async () => {
    const { result } = await printWithScenario({ statusReplyChunks: [...buildStatusReply(0x1)] });
    expect(result).toEqual({ writtenCount: 0, fault: 'mediaOut' });
  });
});

test('resolves with a fault when the socket library throws', async () => {
  const printer = createTcpLabelPrinter(() => {
    throw new Error('Invalid address');
  });
  expect(await printer.queryStatus(ADDRESS)).toEqual({ fault: 'unreachable', dotsPerMm: null });
});
