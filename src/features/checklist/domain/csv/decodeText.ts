import { Buffer } from 'buffer';
import { detect } from 'chardet';
import { decode } from 'iconv-lite';

/** Without a JIT, chardet takes 10 ms per kilobyte, so it gets a sample and not the whole file. */
const SAMPLE_BYTE_COUNT = 1024;
/** chardet gives UTF-8 full confidence only from four multibyte characters, and a file may have one. */
const SAMPLE_COPY_COUNT = 4;
const MAX_ASCII_BYTE = 0x7f;

/** Returns the bytes around the first non-ASCII one, ending on a character boundary. */
function getSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex(byte => byte > MAX_ASCII_BYTE) - SAMPLE_BYTE_COUNT / 2);
  const block = bytes.subarray(start, start + 2 * SAMPLE_BYTE_COUNT);
  const end = block.findIndex(
    (byte, index) => index >= SAMPLE_BYTE_COUNT && byte <= MAX_ASCII_BYTE,
  );
  return end < 0 ? block : block.subarray(0, end);
}

export function decodeText(bytes: Uint8Array): string {
  const samples = Array<Buffer>(SAMPLE_COPY_COUNT).fill(Buffer.from(getSample(bytes)));
  const encoding = detect(Buffer.concat(samples)) ?? 'UTF-8';
  // Windows-1252 extends ISO-8859-1 with characters, such as €, that the sample may not contain.
  return decode(Buffer.from(bytes), encoding.replace(/^ISO-8859-1$/, 'windows-1252'));
}
