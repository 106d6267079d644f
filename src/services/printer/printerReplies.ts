import type { PrinterFault } from './LabelPrinter';

export interface PrinterQuery<Value> {
  command: string;
  /** Returns undefined until `reply` is complete. */
  parseReply(reply: string): Value | undefined;
}

// In the order in which a cook must fix them: a printer pauses itself on any of the first three.
const ERROR_BITS: [bit: number, fault: PrinterFault][] = [
  [0x4, 'headOpen'],
  [0x1, 'mediaOut'],
  [0x2, 'ribbonOut'],
];
const PAUSED_BIT = 0x10000;

/** `~HS` is not used because printers do not answer it in exactly these error states. */
export const FAULT_QUERY: PrinterQuery<PrinterFault | null> = {
  command: '~HQES',
  parseReply(reply) {
    const match = /ERRORS:\s*([01])\s+[0-9A-F]{8}\s+([0-9A-F]{8})/i.exec(reply);
    if (!match) return undefined;
    const errorBits = parseInt(match[2] ?? '', 16);
    if (match[1] === '0' && errorBits === 0) return null;
    if (errorBits === PAUSED_BIT) return 'paused';
    return ERROR_BITS.find(([bit]) => errorBits & bit)?.[1] ?? 'deviceError';
  },
};

/** Field 3 of a reply such as `ZD230-200dpi,V89.21.46Z,8,8176KB` is dots per mm. */
export const RESOLUTION_QUERY: PrinterQuery<number> = {
  command: '~HI',
  parseReply(reply) {
    const match = /[^,]+,[^,]+,(\d+),/.exec(reply);
    return match ? Number(match[1]) : undefined;
  },
};
