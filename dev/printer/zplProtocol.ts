/** A 203 dpi printer's reply to `~HI`. */
export const IDENTIFICATION_REPLY = '\x02VIRTUAL-200dpi,V1.0.0,8,8176KB\x03\r\n';

/** Returns a printer's reply to `~HQES`. */
export function buildStatusReply(errorBits: number): string {
  const errors = `${errorBits ? 1 : 0} 00000000 ${errorBits.toString(16).padStart(8, '0')}`;
  return [
    '\x02',
    '  PRINTER STATUS',
    `   ERRORS:         ${errors}`,
    '   WARNINGS:       0 00000000 00000000',
    '\x03',
  ].join('\r\n');
}

/** Returns a function that takes TCP chunks and reports each complete query or `^XA…^XZ` job. */
export function createZplParser(onMessage: (message: string) => void): (chunk: string) => void {
  let bufferedText = '';
  return (chunk) => {
    bufferedText += chunk;
    let parsedLength = 0;
    for (const match of bufferedText.matchAll(/~HQES|~HI|\^XA[\s\S]*?\^XZ/g)) {
      parsedLength = match.index + match[0].length;
      onMessage(match[0]);
    }
    bufferedText = bufferedText.slice(parsedLength);
  };
}
