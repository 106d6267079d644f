import {
  DEFAULT_LABEL_FORMAT,
  DEFAULT_PRINTER_PORT,
  printerConfigSchema,
  type PrinterConfig,
} from '@lidmark/domain';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { decimalText } from '../ui';

const { shape } = printerConfigSchema;

export const printerFormSchema = printerConfigSchema.extend({
  port: decimalText.pipe(shape.port),
  labelWidthMm: decimalText.pipe(shape.labelWidthMm),
  labelHeightMm: decimalText.pipe(shape.labelHeightMm),
});

type PrinterFormValues = z.input<typeof printerFormSchema>;
export type PrinterForm = UseFormReturn<PrinterFormValues, unknown, PrinterConfig>;

export function toPrinterFormValues(config: PrinterConfig | null): PrinterFormValues {
  const { labelWidthMm, labelHeightMm, dpi } = config ?? DEFAULT_LABEL_FORMAT;
  return {
    host: config?.host ?? '',
    port: String(config?.port ?? DEFAULT_PRINTER_PORT),
    labelWidthMm: String(labelWidthMm),
    labelHeightMm: String(labelHeightMm),
    dpi,
  };
}
