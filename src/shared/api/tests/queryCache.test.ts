import { createFakeStorage } from '../../../../dev/storage.fake';
import { createStoredQueryCache } from '../queryCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a throttled write does not restore an erased cache', async () => {
  const store = createFakeStorage().open('replica');
  const cache = createStoredQueryCache(store);
  const stopSaving = cache.startSaving();
  cache.client.setQueryData(['profile'], 'first response');
  await jest.advanceTimersByTimeAsync(100);
  cache.client.setQueryData(['profile'], 'second response');

  stopSaving();
  await cache.erase();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await store.getAllKeys()).toEqual([]);
});
