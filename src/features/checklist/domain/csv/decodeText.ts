import { Buffer } from 'buffer';
import { detect } from 'chardet';
import { decode } from 'iconv-lite';

const SAMPLE_BYTE_COUNT = 4096;

export function decodeText(bytes: Uint8Array): string {
  // Without a JIT, chardet takes 10 ms per kilobyte, so it gets only the block around the first
  // non-ASCII byte. Everything before that byte reads the same in every candidate encoding.
  const firstNonAsciiIndex = bytes.findIndex(byte => byte > 0x7f);
  const start = Math.max(0, firstNonAsciiIndex - SAMPLE_BYTE_COUNT / 2);
  const encoding = detect(bytes.subarray(start, start + SAMPLE_BYTE_COUNT)) ?? 'UTF-8';
  // Windows-1252 extends ISO-8859-1 with characters, such as €, that the sample may not contain.
  return decode(Buffer.from(bytes), encoding.replace(/^ISO-8859-1$/, 'windows-1252'));
}
