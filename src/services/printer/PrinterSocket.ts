import type { PrinterAddress } from './LabelPrinter';

/** The part of a socket that `node:net` and react-native-tcp-socket have in common. */
export interface PrinterSocket {
  on(event: 'data', listener: (data: { toString(): string }) => void): unknown;
  on(event: 'error' | 'close', listener: () => void): unknown;
  /** `encoding` is required: without it, react-native-tcp-socket never calls `callback`. */
  write(data: string, encoding: 'utf8', callback: (error?: Error | null) => void): unknown;
  end(): unknown;
  destroy(): unknown;
}

export interface PrinterSocketOptions extends PrinterAddress {
  /** In milliseconds. The socket emits `error` if it has not connected by then. */
  connectTimeout: number;
}

export type PrinterSocketFactory = (
  options: PrinterSocketOptions,
  onConnect: () => void,
) => PrinterSocket;
