import { DomainError } from '@lidmark/domain';
import { detect } from 'chardet';
import iconv from 'iconv-lite';

/** Decodes what spreadsheets save: UTF-8 with or without a byte order mark, UTF-16, Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return iconv.decode(Buffer.from(bytes), String(detect(bytes)));
  } catch (error) {
    // iconv-lite throws for an encoding that it lacks, and for the `null` of an undetected one.
    throw new DomainError('invalid_file', `Cannot decode ${bytes.length} bytes: ${String(error)}`);
  }
}
