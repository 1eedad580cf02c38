import { computeBackoffDelay } from './backoff';

/** Runs one sync round at a time, and repeats a failed round with backoff. */
export class SyncScheduler {
  private activeRun: Promise<void> | null = null;
  private isRoundRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    /** Resolves to whether the round succeeded, and never rejects. */
    private readonly runRound: () => Promise<boolean>,
    private readonly canRun: () => boolean,
  ) {}

  /** Starts a round soon, unless a retry is already scheduled. */
  requestRound(): void {
    this.isRoundRequested = true;
    if (this.retryTimer === undefined) {
      this.startRun();
    }
  }

  /** Ignores the backoff, and resolves after a round that started after this call. */
  runRoundNow(): Promise<void> {
    this.cancelRetry();
    this.isRoundRequested = true;
    return this.startRun();
  }

  /** `canRun` must already return false. Resolves when the active round has ended. */
  async stop(): Promise<void> {
    await this.activeRun;
    this.cancelRetry();
  }

  private startRun(): Promise<void> {
    this.activeRun ??= this.runRequestedRounds();
    return this.activeRun;
  }

  private async runRequestedRounds(): Promise<void> {
    // Yields first, so that `activeRun` is assigned before this function clears it.
    await Promise.resolve();
    while (this.isRoundRequested && this.canRun()) {
      this.isRoundRequested = false;
      this.cancelRetry();
      this.failureCount = (await this.runRound()) ? 0 : this.failureCount + 1;
    }
    if (this.failureCount > 0 && this.canRun()) {
      this.retryTimer = setTimeout(
        () => this.runRoundNow(),
        computeBackoffDelay(this.failureCount),
      );
    }
    this.activeRun = null;
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
