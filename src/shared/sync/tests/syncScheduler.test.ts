import { SyncScheduler } from '../engine/syncScheduler';

async function startWithFailedRound() {
  const runRound = jest.fn().mockResolvedValue(false);
  const scheduler = new SyncScheduler(runRound, () => true);
  await scheduler.runRoundNow();
  return { runRound, scheduler };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SyncScheduler after a failed round', () => {
  it('keeps retrying, between once and twice a minute after the first hour', async () => {
    const { runRound } = await startWithFailedRound();
    await jest.advanceTimersByTimeAsync(60 * 60_000);
    runRound.mockClear();

    await jest.advanceTimersByTimeAsync(10 * 60_000);

    expect(runRound.mock.calls.length).toBeGreaterThanOrEqual(10);
    expect(runRound.mock.calls.length).toBeLessThanOrEqual(20);
  });

  it('lets a new edit wait for the retry', async () => {
    const { runRound, scheduler } = await startWithFailedRound();

    scheduler.requestRound();
    await jest.advanceTimersByTimeAsync(400);

    expect(runRound).toHaveBeenCalledTimes(1);
  });

  it('stops retrying after a success', async () => {
    const { runRound } = await startWithFailedRound();
    runRound.mockResolvedValue(true);

    await jest.advanceTimersByTimeAsync(10 * 60_000);

    expect(runRound).toHaveBeenCalledTimes(2);
  });
});
