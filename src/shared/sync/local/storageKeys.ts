/**
 * Every key is `<store>.<version>/<homeId>/<name>`. Raising the replica's version downloads every
 * home again. Raising either other version needs a migration; see docs/device-storage.md.
 */
const STORE_PREFIXES = {
  replica: 'replica.v1',
  outbox: 'outbox.v1',
  deviceOnly: 'deviceOnly.v1',
};

type StoreName = keyof typeof STORE_PREFIXES;

export function buildKey(storeName: StoreName, homeId: string, name: string): string {
  return `${STORE_PREFIXES[storeName]}/${homeId}/${name}`;
}

export function filterKeys(keys: string[], storeName: StoreName, homeId: string): string[] {
  const prefix = buildKey(storeName, homeId, '');
  return keys.filter(key => key.startsWith(prefix));
}

export function isKeyOfStore(key: string, storeName: StoreName): boolean {
  return key.startsWith(`${STORE_PREFIXES[storeName]}/`);
}

export function getHomeIdOfKey(key: string): string | undefined {
  return key.split('/', 2)[1];
}
