import { text } from 'node:stream/consumers';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';

/** Decodes what spreadsheets save: UTF-8 with or without a byte order mark, UTF-16, Windows-1252. */
export function decodeText(bytes: Uint8Array): Promise<string> {
  // The first accent can be on the last row, so `consumeSize` covers the whole file.
  const options = {
    defaultEncoding: 'windows-1252',
    minConfidence: 0.99,
    consumeSize: bytes.length,
  };
  return text(new AutoDetectDecoderStream(options).end(bytes));
}
