const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** 2, 4, 8 seconds and so on, up to five minutes. */
export const backoffMs = (failures: number) =>
  Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);

interface LaneOptions {
  task(): Promise<void>;
  /** How long until the lane runs by itself again, or null for not until it is asked. */
  waitAfter(failures: number): number | null;
  onChange(): void;
}

export type Lane = ReturnType<typeof createLane>;

/** Runs one task, never twice at once, and retries it after a failure. It never rejects. */
export function createLane({ task, waitAfter, onChange }: LaneOptions) {
  let running: Promise<void> | null = null;
  let askedAgain: 'now' | 'unlessWaiting' | null = null;
  let failures = 0;
  let error: unknown = null;
  let retryAt: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer() {
    clearTimeout(timer);
    retryAt = null;
  }

  async function attempt() {
    askedAgain = null;
    try {
      await task();
      [failures, error] = [0, null];
    } catch (thrown) {
      [failures, error] = [failures + 1, thrown];
    }
  }

  async function work() {
    do await attempt();
    while (askedAgain === 'now' || (askedAgain === 'unlessWaiting' && failures === 0));

    running = null;
    const wait = waitAfter(failures);
    if (wait !== null) {
      timer = setTimeout(() => void run('now'), wait);
      retryAt = failures > 0 ? Date.now() + wait : null;
    }
    onChange();
  }

  function run(urgency: 'now' | 'unlessWaiting'): Promise<void> {
    if (running) {
      if (askedAgain !== 'now') askedAgain = urgency;
      return running;
    }
    cancelTimer();
    const started = work();
    running = started;
    onChange();
    return started;
  }

  return {
    snapshot: () => ({ running: running !== null, error, retryAt }),

    /** There is new work. It runs at once, unless the lane is waiting to retry. */
    nudge() {
      if (retryAt === null) void run('unlessWaiting');
    },

    /** Forgets past failures and runs. Resolves after a run that began after this call. */
    restart(): Promise<void> {
      failures = 0;
      return run('now');
    },

    /** Part of the task went through, so its trouble is over and a new failure is a first one. */
    noteProgress() {
      [failures, error] = [0, null];
      onChange();
    },

    idle: () => running ?? Promise.resolve(),

    cancelTimer,
  };
}
