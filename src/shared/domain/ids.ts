/* eslint-disable no-bitwise -- RFC 4122 defines the version and variant as bit fields. */
import { sha1 } from '@noble/hashes/legacy.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

import { memoize } from './memoize';

const DERIVED_ID_NAMESPACE = hexToBytes('6f1c2b0e5d4a4c7e9b3f8a2d1e0c7b54');

// react-native-uuid's own `v5` keeps only 64 bits of the hash. This is memoized because budget
// alerts derive the same ids after every edit.
const createVersion5Id = memoize((name: string): string => {
  const bytes = sha1(concatBytes(DERIVED_ID_NAMESPACE, utf8ToBytes(name)));
  bytes[6] = (bytes[6]! & 0x0f) | 0x50;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  return uuid.unparse(Array.from(bytes));
});

export function createId(): string {
  return uuid.v4();
}

/** Returns the same id for the same `parts` on every device, so a repeated create is a no-op. */
export function deriveId(...parts: readonly (string | number)[]): string {
  return createVersion5Id(parts.join(':'));
}
