import type { Clock } from '@/shared/ports';

export interface FakeClock extends Clock {
  /** Stops the clock at `instant`, in milliseconds since the Unix epoch. */
  setTime(instant: number): void;
  /** Runs the clock `offsetMs` ahead of the system clock. */
  setOffset(offsetMs: number): void;
}

/** Follows the system clock until it is set. */
export function createFakeClock(): FakeClock {
  let getTime = (): number => Date.now();

  return {
    now: () => getTime(),
    setTime(instant) {
      getTime = () => instant;
    },
    setOffset(offsetMs) {
      getTime = () => Date.now() + offsetMs;
    },
  };
}
