import { Mutex } from 'async-mutex';

export type Turns = ReturnType<typeof createTurns>;

/** A mutex whose holder can tell that another is waiting, and so give way. */
export function createTurns() {
  const mutex = new Mutex();
  let waiting = 0;
  return {
    take<Result>(work: () => Promise<Result>): Promise<Result> {
      waiting += 1;
      return mutex.runExclusive(() => {
        waiting -= 1;
        return work();
      });
    },
    isAwaited: () => waiting > 0,
  };
}
