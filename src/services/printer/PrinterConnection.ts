import type { PrinterAddress, PrinterFault } from './LabelPrinter';
import type { PrinterQuery } from './printerReplies';
import type { PrinterSocket, PrinterSocketFactory } from './PrinterSocket';

/** The socket's own connect timeout must fire first. iOS truncates it to whole seconds. */
const CONNECT_TIMEOUT_SHARE = 0.8;
const CLOSE_TIMEOUT_MS = 250;

export class PrinterConnectionError extends Error {
  readonly fault: PrinterFault;

  constructor(fault: PrinterFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

/** One TCP connection, used by one caller at a time. Failures are `PrinterConnectionError`s. */
export class PrinterConnection {
  private readonly socket: PrinterSocket;
  private readonly description: string;
  private readonly timeoutMs: number;
  private state: 'connecting' | 'open' | 'closed' = 'connecting';
  private receivedText = '';
  private onChange: (() => void) | null = null;

  constructor(socketFactory: PrinterSocketFactory, address: PrinterAddress, timeoutMs: number) {
    const { host, port } = address;
    this.description = `Printer connection to ${host}:${port}`;
    this.timeoutMs = timeoutMs;
    const connectTimeout = Math.round(timeoutMs * CONNECT_TIMEOUT_SHARE);
    this.socket = socketFactory({ host, port, connectTimeout }, () => this.handleConnect());
    this.socket.on('data', (data) => {
      this.receivedText += data.toString();
      this.onChange?.();
    });
    // The phone's errors have no code, so the state at the time of failure determines the fault.
    this.socket.on('error', () => this.setState('closed'));
    this.socket.on('close', () => this.setState('closed'));
  }

  async waitUntilOpen(): Promise<void> {
    await this.waitUntil(() => this.state !== 'connecting', this.timeoutMs);
    if (this.state === 'connecting') throw this.createTimeoutError();
    if (this.state === 'closed') {
      throw new PrinterConnectionError('unreachable', `${this.description} failed`);
    }
  }

  /** Resolves once the operating system has accepted all of `data`. */
  async writeText(data: string): Promise<void> {
    if (this.state !== 'open') throw this.createClosedError();
    const write: { outcome?: 'written' | 'failed' } = {};
    this.socket.write(data, 'utf8', (error) => {
      write.outcome = error || this.state === 'closed' ? 'failed' : 'written';
      this.onChange?.();
    });
    // Android drops read errors, so a dead connection may produce no event at all.
    const isSettled = await this.waitUntil(() => write.outcome !== undefined, this.timeoutMs);
    if (write.outcome === 'written') return;
    // Unlike end() on iOS, destroy() drops the unsent job, which would otherwise print uncounted.
    this.socket.destroy();
    this.setState('closed');
    throw isSettled ? this.createClosedError() : this.createTimeoutError();
  }

  /** Returns undefined if the printer does not answer within `replyTimeoutMs`. */
  async sendQuery<Value>(
    query: PrinterQuery<Value>,
    replyTimeoutMs: number,
  ): Promise<Value | undefined> {
    this.receivedText = '';
    await this.writeText(query.command);
    await this.waitUntil(() => query.parseReply(this.receivedText) !== undefined, replyTimeoutMs);
    const value = query.parseReply(this.receivedText);
    if (value === undefined && this.state === 'closed') throw this.createClosedError();
    return value;
  }

  /** Waits briefly for the close, because the printer refuses a second client until then. */
  async close(): Promise<void> {
    if (this.state === 'open') {
      // Android maps end() to destroy(). No write is pending here, so nothing is lost.
      this.socket.end();
      const isClosed = await this.waitUntil(() => false, CLOSE_TIMEOUT_MS);
      if (!isClosed) this.socket.destroy();
    }
    this.setState('closed');
  }

  private handleConnect(): void {
    // Android cannot destroy a socket that it has not registered yet, so close() leaves a pending
    // attempt alone and a connection that opens after the deadline is released here.
    if (this.state === 'closed') this.socket.destroy();
    else this.setState('open');
  }

  private setState(state: 'open' | 'closed'): void {
    this.state = state;
    this.onChange?.();
  }

  /** Resolves true when `isDone` holds or the connection closes, and false after `timeoutMs`. */
  private waitUntil(isDone: () => boolean, timeoutMs: number): Promise<boolean> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(false), timeoutMs);
      this.onChange = () => {
        if (!isDone() && this.state !== 'closed') return;
        clearTimeout(timer);
        resolve(true);
      };
      this.onChange();
    });
  }

  private createTimeoutError(): PrinterConnectionError {
    const message = `${this.description} timed out after ${this.timeoutMs} ms`;
    return new PrinterConnectionError('timeout', message);
  }

  private createClosedError(): PrinterConnectionError {
    return new PrinterConnectionError('connectionLost', `${this.description} closed unexpectedly`);
  }
}
