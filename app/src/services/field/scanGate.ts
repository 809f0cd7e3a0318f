/** Longer than a shaking hand or a hunting lens loses a code for. */
const OUT_OF_VIEW_MS = 2000;

/**
 * A camera reports a code in every frame. What this returns is true only for the first, until the
 * code has been out of view for a while.
 */
export function createScanGate() {
  const lastSeen = new Map<string, number>();
  return function isNewScan(code: string, now: number): boolean {
    const before = lastSeen.get(code);
    lastSeen.set(code, now);
    return before === undefined || Math.abs(now - before) > OUT_OF_VIEW_MS;
  };
}
