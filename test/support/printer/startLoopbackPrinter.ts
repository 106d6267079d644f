import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import {
  buildStatusReply,
  createZplParser,
  IDENTIFICATION_REPLY,
} from '../../../dev/printer/zplProtocol';

export interface LoopbackPrinterBehavior {
  errorBits?: number;
  isSilent?: boolean;
  stopReadingAfterJobs?: number;
  resetAfterJobs?: number;
}

/** Starts a scriptable TCP printer. Tests may change `behavior` between calls. */
export async function startLoopbackPrinter(behavior: LoopbackPrinterBehavior = {}) {
  const sockets: Socket[] = [];
  const log = { jobs: [] as string[], queries: [] as string[], connections: [] as string[] };

  function handleMessage(socket: Socket, message: string) {
    if (message.startsWith('~')) {
      log.queries.push(message);
      if (behavior.isSilent) return;
      const statusReply = buildStatusReply(behavior.errorBits ?? 0);
      socket.write(message === '~HI' ? IDENTIFICATION_REPLY : statusReply);
      return;
    }
    log.jobs.push(message);
    if (log.jobs.length === behavior.stopReadingAfterJobs) socket.pause();
    if (log.jobs.length === behavior.resetAfterJobs) socket.resetAndDestroy();
  }

  const server = createServer((socket) => {
    sockets.push(socket);
    log.connections.push('opened');
    const parseChunk = createZplParser((message) => handleMessage(socket, message));
    socket.setEncoding('utf8').on('data', parseChunk);
    socket.on('end', () => log.connections.push('ended'));
    socket.on('error', () => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...log,
    behavior,
    address: { host: '127.0.0.1', port: (server.address() as AddressInfo).port },
    async close() {
      sockets.forEach((socket) => socket.destroy());
      if (server.listening) await once(server.close(), 'close');
    },
  };
}
