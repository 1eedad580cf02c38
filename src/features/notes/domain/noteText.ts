import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the `baseHash` of `body`. It must equal `hash_body` on the server. */
export function hashNoteBody(body: string): string {
  return bytesToHex(sha256(utf8ToBytes(body)));
}

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store in text. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}
