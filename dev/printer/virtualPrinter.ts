import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import { renderLabelPng } from './renderLabelPng';
import { buildStatusReply, createZplParser, IDENTIFICATION_REPLY } from './zplProtocol';

export interface VirtualPrinterOptions {
  host: string;
  /** 0 picks a free port. */
  port: number;
  outputDirectory: string;
}

export interface VirtualPrinter {
  port: number;
  /** Resolves once every label received has been saved. */
  close(): Promise<void>;
}

/** Starts a TCP printer that answers status queries and saves each label as a PNG file. */
export async function startVirtualPrinter(options: VirtualPrinterOptions): Promise<VirtualPrinter> {
  const { host, port, outputDirectory } = options;
  await mkdir(outputDirectory, { recursive: true });
  const sockets = new Set<Socket>();
  let labelCount = 0;
  let pendingSaves = Promise.resolve();

  async function saveLabel(zpl: string): Promise<void> {
    labelCount += 1;
    const timestamp = new Date().toISOString().replace(/[:.]/g, '-');
    const filePath = join(outputDirectory, `${timestamp}-${labelCount}.png`);
    try {
      await writeFile(filePath, (await renderLabelPng(zpl)).pngBase64, 'base64');
    } catch (error) {
      console.error(`Virtual printer failed to save ${filePath}: ${String(error)}`);
    }
  }

  const server = createServer((socket) => {
    sockets.add(socket);
    const parseChunk = createZplParser((message) => {
      if (message === '~HQES') socket.write(buildStatusReply(0));
      else if (message === '~HI') socket.write(IDENTIFICATION_REPLY);
      else pendingSaves = pendingSaves.then(() => saveLabel(message));
    });
    socket.setEncoding('utf8').on('data', parseChunk);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
      await pendingSaves;
    },
  };
}
