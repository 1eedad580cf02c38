import uuid from 'react-native-uuid';

const DERIVED_ID_NAMESPACE = '6f1c2b0e-5d4a-4c7e-9b3f-8a2d1e0c7b54';

export function createId(): string {
  return uuid.v4();
}

/** Returns the same id for the same `parts` on every device, so a repeated create is a no-op. */
export function deriveId(...parts: readonly (string | number)[]): string {
  return uuid.v5(parts.join(':'), DERIVED_ID_NAMESPACE) as string;
}
