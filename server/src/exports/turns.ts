/** Work under one key runs in turn, even after a failure. Keys never wait for each other. */
export function createTurns() {
  const lastInLine = new Map<string, Promise<unknown>>();

  return async function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const turn = Promise.allSettled([lastInLine.get(key)]).then(work);
    lastInLine.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    }
  };
}
