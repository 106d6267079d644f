import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { renderLabelPng } from '../../../dev/printer/renderLabelPng';

export interface LabelBitmap {
  width: number;
  height: number;
  /** RGBA, row by row. */
  data: Uint8Array;
}

export async function renderLabelBitmap(zpl: string): Promise<LabelBitmap> {
  const { pngBase64 } = await renderLabelPng(zpl);
  return PNG.sync.read(Buffer.from(pngBase64, 'base64'));
}

/** Renders a job and scans the image, as a camera would. Returns null if no QR code is found. */
export async function decodeLabelCode(zpl: string): Promise<string | null> {
  const { data, width, height } = await renderLabelBitmap(zpl);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
