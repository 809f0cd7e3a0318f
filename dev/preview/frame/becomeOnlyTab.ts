/** A page that is reloading still holds the lock for a moment. */
const RELOAD_GRACE_MS = 1_000;

/** Resolves once no other tab runs the app, and keeps the others waiting until this one closes. */
export function becomeOnlyTab(onWaiting: () => void) {
  const timer = setTimeout(onWaiting, RELOAD_GRACE_MS);
  return new Promise<void>((resolve) => {
    void navigator.locks.request('preview.tab', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}
