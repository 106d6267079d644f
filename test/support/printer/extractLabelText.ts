/** Returns the text that a job prints, one line per field. A bold overstrike appears once. */
export function extractLabelText(zpl: string): string {
  const fields = Array.from(zpl.matchAll(/\^FO\d+,(\d+)\^A0.*?\^FH\^FD(.*?)\^FS/g), (match) => ({
    y: match[1],
    text: decodeURIComponent((match[2] ?? '').replace(/%/g, '%25').replace(/_/g, '%')),
  }));
  return fields
    .filter(({ y, text }, index) => y !== fields[index - 1]?.y || text !== fields[index - 1]?.text)
    .map(({ text }) => text)
    .join('\n');
}

/** Returns the data of the job's QR field without rendering it, or null if there is none. */
export function extractLabelCode(zpl: string): string | null {
  return /\^FDQA,(\w+)\^FS/.exec(zpl)?.[1] ?? null;
}
