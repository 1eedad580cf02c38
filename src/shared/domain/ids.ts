/* eslint-disable no-bitwise -- RFC 4122 defines the version and variant as bit fields. */
import { sha1 } from '@noble/hashes/legacy.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

const DERIVED_ID_NAMESPACE = hexToBytes('6f1c2b0e5d4a4c7e9b3f8a2d1e0c7b54');

export function createId(): string {
  return uuid.v4();
}

/**
 * Returns the same id for the same `parts` on every device, so a repeated create is a no-op.
 * It is an RFC 4122 version 5 id; react-native-uuid's own `v5` keeps only 64 bits of the hash.
 */
export function deriveId(...parts: readonly (string | number)[]): string {
  const bytes = sha1(concatBytes(DERIVED_ID_NAMESPACE, utf8ToBytes(parts.join(':'))));
  bytes[6] = (bytes[6]! & 0x0f) | 0x50;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  return uuid.unparse(Array.from(bytes));
}
