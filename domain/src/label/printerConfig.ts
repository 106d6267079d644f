import { z } from 'zod';
import type { LabelFormat } from './types';

export type LabelSize = Pick<LabelFormat, 'labelWidthMm' | 'labelHeightMm'>;

export const DEFAULT_PRINTER_PORT = 9100;
export const DEFAULT_LABEL_FORMAT: LabelFormat = { labelWidthMm: 57, labelHeightMm: 32, dpi: 203 };
export const DOTS_PER_MM: Record<LabelFormat['dpi'], number> = { 203: 8, 300: 12 };

/** The default comes first. Every size but 51 × 25 mm has room for all 14 allergens. */
export const LABEL_SIZES: readonly LabelSize[] = [
  { labelWidthMm: 57, labelHeightMm: 32 },
  { labelWidthMm: 50, labelHeightMm: 30 },
  { labelWidthMm: 51, labelHeightMm: 25 },
  { labelWidthMm: 76, labelHeightMm: 51 },
  { labelWidthMm: 102, labelHeightMm: 51 },
];

export function formatLabelSize(size: LabelSize): string {
  return `${size.labelWidthMm} × ${size.labelHeightMm} mm`;
}

const HOST_MESSAGE = 'Enter an address like 192.168.1.50';
const PORT_MESSAGE = 'Enter a port from 1 to 65535. Most printers use 9100';
const WIDTH_MESSAGE = 'Enter a width from 50 to 104 mm';
const HEIGHT_MESSAGE = 'Enter a height from 25 to 160 mm';

function normalizeHost(text: string): string {
  const host = text
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/\/.*$/, '');
  if (!/^[\d.,\s]+$/.test(host)) return host;
  // Some decimal keypads have only a comma. Printers show zero-padded octets (192.168.001.050),
  // which resolvers would read as octal.
  return host
    .split(/[.,]/)
    .map((octet) => octet.trim().replace(/^0+(?=\d)/, ''))
    .join('.');
}

function hasPortSuffix(host: string): boolean {
  return /^[^:]+:\d+$/.test(host);
}

function isValidHost(host: string): boolean {
  const schema = /^[\d.]+$/.test(host) ? z.ipv4() : z.union([z.hostname(), z.ipv6()]);
  return schema.safeParse(host).success;
}

export const labelFormatSchema = z.object({
  labelWidthMm: z.int(WIDTH_MESSAGE).min(50, WIDTH_MESSAGE).max(104, WIDTH_MESSAGE),
  labelHeightMm: z.int(HEIGHT_MESSAGE).min(25, HEIGHT_MESSAGE).max(160, HEIGHT_MESSAGE),
  dpi: z.literal([203, 300], 'Choose 203 or 300 dpi'),
});

export const printerConfigSchema = labelFormatSchema.extend({
  host: z
    .string()
    .overwrite(normalizeHost)
    .min(1, { error: 'Enter the printer’s address', abort: true })
    .refine((host) => !hasPortSuffix(host), {
      error: 'Put the number after the colon in Port',
      abort: true,
    })
    .refine(isValidHost, HOST_MESSAGE),
  port: z.int(PORT_MESSAGE).min(1, PORT_MESSAGE).max(65535, PORT_MESSAGE),
});

export type PrinterConfig = z.infer<typeof printerConfigSchema>;
