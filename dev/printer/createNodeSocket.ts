import { createConnection } from 'node:net';
import type { PrinterSocketFactory } from '../../src/services/printer/PrinterSocket';

export const createNodeSocket: PrinterSocketFactory = (options, onConnect) => {
  const { host, port, connectTimeout } = options;
  const socket = createConnection({ host, port, timeout: connectTimeout }, () => {
    socket.setTimeout(0);
    onConnect();
  });
  socket.on('timeout', () => {
    socket.destroy(new Error(`Connection to ${host}:${port} timed out after ${connectTimeout} ms`));
  });
  return socket;
};
