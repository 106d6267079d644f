import { EventEmitter } from 'node:events';
import { buildStatusReply } from '../../../dev/printer/zplProtocol';
import type { PrinterSocketOptions } from '../../../src/services/printer/PrinterSocket';

export interface PhoneSocketScenario {
  platform: 'ios' | 'android';
  /** `stalled` also ignores `connectTimeout`, as a slow host name lookup does. */
  connection?: 'accepted' | 'refused' | 'unanswered' | 'stalled';
  statusReplyChunks?: string[];
  /** The job at this index fails with an error, or never calls back. */
  failingJob?: { index: number; failure: 'error' | 'noCallback' };
}

const NATIVE_LATENCY_MS = 10;

/** Reproduces how react-native-tcp-socket 6.4 differs from `node:net`. Needs fake timers. */
export class StrictPhoneSocket extends EventEmitter {
  readonly deliveredJobs: string[] = [];
  /** Calls that would crash the app or lose data on a phone. */
  readonly violations: string[] = [];
  state: 'pending' | 'open' | 'closed' = 'pending';
  private readonly scenario: PhoneSocketScenario;
  private pendingWriteCount = 0;

  constructor(options: PrinterSocketOptions, onConnect: () => void, scenario: PhoneSocketScenario) {
    super();
    this.scenario = scenario;
    this.once('connect', onConnect);
    if ('interface' in options) this.violations.push('interface option set');
    const { connection = 'accepted', platform } = scenario;
    if (connection === 'accepted') setTimeout(() => this.completeConnect(), NATIVE_LATENCY_MS);
    if (connection === 'refused') setTimeout(() => this.emitError(), NATIVE_LATENCY_MS);
    if (connection === 'unanswered') {
      const { connectTimeout } = options;
      const timeoutMs =
        platform === 'ios' ? Math.floor(connectTimeout / 1000) * 1000 : connectTimeout;
      setTimeout(() => this.emitError(), timeoutMs);
    }
  }

  completeConnect(): void {
    this.state = 'open';
    this.emit('connect');
  }

  write(data: string, encoding: unknown, callback?: (error?: Error) => void): boolean {
    if (this.state !== 'open') {
      this.violations.push(`write() while ${this.state}`);
      throw new Error('Socket is closed.');
    }
    if (encoding !== 'utf8') this.violations.push('write() without an encoding');
    const { failingJob, statusReplyChunks = [buildStatusReply(0)] } = this.scenario;
    const isQuery = data.startsWith('~');
    const isFailing = !isQuery && failingJob?.index === this.deliveredJobs.length;
    this.pendingWriteCount += 1;
    if (isFailing && failingJob.failure === 'noCallback') return true;
    setTimeout(() => {
      this.pendingWriteCount -= 1;
      if (this.state !== 'open') return;
      if (isFailing) return callback?.(new Error('Broken pipe'));
      // Android reads and writes on separate threads, so a reply can precede the write callback.
      if (isQuery) statusReplyChunks.forEach((chunk) => this.emit('data', Buffer.from(chunk)));
      else this.deliveredJobs.push(data);
      callback?.();
    }, NATIVE_LATENCY_MS);
    return true;
  }

  end(): void {
    if (this.state === 'pending') return;
    if (this.pendingWriteCount > 0) this.violations.push('end() before the write callback');
    this.destroy();
  }

  destroy(): void {
    if (this.state === 'pending') this.violations.push('destroy() before the socket is registered');
    if (this.state === 'closed') return;
    this.state = 'closed';
    setTimeout(() => this.emit('close'), NATIVE_LATENCY_MS);
  }

  private emitError(): void {
    this.state = 'closed';
    this.emit('error', 'No route to host');
  }
}
