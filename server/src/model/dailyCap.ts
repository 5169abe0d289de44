import { Refusal } from '../refusal';

const SECONDS_PER_DAY = 24 * 60 * 60;

export interface DailyCap {
  /** Counts one call, or throws a Refusal when the day's calls are spent. */
  spendCall(): void;
}

/** Days begin at midnight UTC. */
export function createDailyCap(callsPerDay: number, now: () => Date): DailyCap {
  let spent = { day: 0, calls: 0 };

  return {
    spendCall() {
      const seconds = Math.floor(now().getTime() / 1000);
      const day = Math.floor(seconds / SECONDS_PER_DAY);
      if (day !== spent.day) spent = { day, calls: 0 };

      if (spent.calls >= callsPerDay) {
        throw new Refusal(429, 'The AI service has reached its limit for today.', {
          retryAfterSeconds: (day + 1) * SECONDS_PER_DAY - seconds,
          note: 'MODEL_CALLS_PER_DAY is reached',
        });
      }
      spent.calls += 1;
    },
  };
}
