import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildLabelZpl } from '@lidmark/domain';
import { createNodeSocket } from '../../dev/printer/createNodeSocket';
import { renderLabelPng } from '../../dev/printer/renderLabelPng';
import { startVirtualPrinter } from '../../dev/printer/virtualPrinter';
import { createTcpLabelPrinter } from '../../src/services/printer/createTcpLabelPrinter';
import { createLabelLayout } from '../support/printer/createTestLabel';

let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'lidmark-labels-'));
});
afterEach(() => rm(outputDirectory, { recursive: true }));

test('saves one PNG file for each copy', async () => {
  const host = '127.0.0.1';
  const { port, close } = await startVirtualPrinter({ host, port: 0, outputDirectory });
  const zpl = buildLabelZpl(createLabelLayout());

  await createTcpLabelPrinter(createNodeSocket).printJobs({ host, port }, [zpl, zpl]);
  await close();

  const fileNames = await readdir(outputDirectory);
  const images = fileNames.map((name) => readFile(join(outputDirectory, name), 'base64'));
  const { pngBase64 } = await renderLabelPng(zpl);
  expect(await Promise.all(images)).toEqual([pngBase64, pngBase64]);
});
