import type { LabelPrinter, PrinterAddress, PrinterFault } from './LabelPrinter';
import { PrinterConnection, PrinterConnectionError } from './PrinterConnection';
import { FAULT_QUERY, RESOLUTION_QUERY } from './printerReplies';
import type { PrinterSocketFactory } from './PrinterSocket';

export interface TcpLabelPrinterOptions {
  /** The deadline for connecting and for each write. */
  timeoutMs?: number;
  /** How long to wait for a status reply from a printer that has never sent one. */
  replyTimeoutMs?: number;
}

function getAddressKey({ host, port }: PrinterAddress): string {
  return `${host}:${port}`;
}

export function createTcpLabelPrinter(
  socketFactory: PrinterSocketFactory,
  { timeoutMs = 5000, replyTimeoutMs = 1000 }: TcpLabelPrinterOptions = {},
): LabelPrinter {
  const statusSupport = new Map<string, 'answers' | 'silent'>();
  let previousCall: Promise<unknown> = Promise.resolve();

  /** Runs `exchange` on a new connection after all earlier calls. Never rejects. */
  function enqueueExchange(
    address: PrinterAddress,
    exchange: (connection: PrinterConnection) => Promise<PrinterFault | null>,
  ): Promise<PrinterFault | null> {
    const call = previousCall
      .then(async () => {
        const connection = new PrinterConnection(socketFactory, address, timeoutMs);
        try {
          await connection.waitUntilOpen();
          return await exchange(connection);
        } finally {
          await connection.close();
        }
      })
      // A socket library can also throw synchronously, for example on an invalid address.
      .catch((error) => (error instanceof PrinterConnectionError ? error.fault : 'unreachable'));
    previousCall = call;
    return call;
  }

  async function queryFault(
    connection: PrinterConnection,
    address: PrinterAddress,
  ): Promise<PrinterFault | null> {
    const key = getAddressKey(address);
    const hasAnswered = statusSupport.get(key) === 'answers';
    const fault = await connection.sendQuery(FAULT_QUERY, hasAnswered ? timeoutMs : replyTimeoutMs);
    if (fault === undefined && hasAnswered) {
      // A printer that stops answering has hung. It is forgotten in case it was replaced instead.
      statusSupport.delete(key);
      return 'timeout';
    }
    statusSupport.set(key, fault === undefined ? 'silent' : 'answers');
    return fault ?? null;
  }

  return {
    async printJobs(address, jobs, onProgress) {
      let writtenCount = 0;
      const fault = await enqueueExchange(address, async (connection) => {
        const isSilent = statusSupport.get(getAddressKey(address)) === 'silent';
        const deviceFault = isSilent ? null : await queryFault(connection, address);
        if (deviceFault) return deviceFault;
        for (const job of jobs) {
          await connection.writeText(job);
          writtenCount += 1;
          onProgress?.(writtenCount);
        }
        return null;
      });
      return { writtenCount, fault };
    },

    // Also asks a printer remembered as silent, so that one late reply cannot disable the check.
    async queryStatus(address) {
      let dotsPerMm: number | null = null;
      const fault = await enqueueExchange(address, async (connection) => {
        const deviceFault = await queryFault(connection, address);
        if (statusSupport.get(getAddressKey(address)) === 'answers') {
          dotsPerMm = (await connection.sendQuery(RESOLUTION_QUERY, replyTimeoutMs)) ?? null;
        }
        return deviceFault;
      });
      return { fault, dotsPerMm };
    },
  };
}
