import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import serveStaticFiles from 'serve-handler';

/** Exports the preview and serves it on loopback, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lidmark-preview-'));
  execFileSync('npx', ['expo', 'export', '--no-minify', '--output-dir', outputDirectory], {
    cwd: path.resolve(__dirname, '../../../dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const rewrites = [{ source: '**', destination: '/index.html' }];
  const server = createServer((request, response) =>
    serveStaticFiles(request, response, { public: outputDirectory, rewrites }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
    rmSync(outputDirectory, { recursive: true });
  };
}
