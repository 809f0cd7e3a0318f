import type { SyncPage } from '@stockbed/domain';
import { createStore } from 'zustand/vanilla';
import { failureOf } from '../api/failure';
import { createTurns } from '../database/turns';
import { countOutbox } from '../outbox/queue';
import type { LocalOp } from '../outbox/types';
import type { SyncContext, SyncStatus } from './types';
import { backoffMs, createLane, type Lane } from './lane';
import { createPuller } from './pull';
import { createPusher } from './push';
import { createThumbnailKeeper } from './thumbnails';
import { createUploader } from './upload';

/** How often an open app looks for a server that has stopped answering. */
const LOOK_FOR_SERVER_MS = 10_000;

/** How often an open app pulls unasked, in case the event stream is silently down. */
const IDLE_PULL_MS = 30_000;

function meansServerIsAway(error: unknown) {
  const failure = failureOf(error);
  return failure?.kind === 'unreachable' || (failure?.kind === 'busy' && failure.status >= 500);
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/**
 * Sending, uploading, pulling and fetching thumbnails each run in a lane that fails and retries by
 * itself, so that none of them can stop another.
 */
export function createSyncEngine(
  parts: Pick<SyncContext, 'database' | 'api' | 'platform' | 'originals'>,
  isSignedIn: () => boolean,
) {
  const status = createStore<SyncStatus>(() => ({
    reachable: null,
    syncing: false,
    trouble: null,
    nextRetryAt: null,
    lastSyncedAt: null,
    pullProgress: null,
    uploadingKey: null,
  }));
  const context = { ...parts, status, exchange: createTurns() };
  const pusher = createPusher(context);
  const puller = createPuller(context);
  const upload = createUploader(context);
  const keepThumbnails = createThumbnailKeeper(context);

  let inForeground = false;
  let stop = new AbortController();
  let pushAwaitsPull = false;

  const runsByItself = () => inForeground && isSignedIn() && !stop.signal.aborted;
  const afterFailures = (failures: number) => (failures > 0 ? backoffMs(failures) : null);

  function publish() {
    const [sent, uploaded, pulled] = [sending.snapshot(), uploading.snapshot(), pulling.snapshot()];
    const error = sent.error ?? uploaded.error ?? pulled.error;
    const retries = [sent, uploaded].flatMap(({ retryAt }) => retryAt ?? []);
    status.setState({
      syncing: sent.running || uploaded.running || pulled.running,
      trouble: error ? (failureOf(error)?.kind ?? 'storage') : null,
      nextRetryAt: retries.length > 0 ? Math.min(...retries) : null,
    });
  }

  const laneFor = (task: (signal: AbortSignal) => Promise<void>, waitAfter = afterFailures): Lane =>
    createLane({
      task: async () => (isSignedIn() && !stop.signal.aborted ? task(stop.signal) : undefined),
      waitAfter: (failures) => (runsByItself() ? waitAfter(failures) : null),
      onChange: publish,
    });

  /** A failed send alone does not show that the server is away. The pull that follows does. */
  function checkServer(error: unknown): never {
    if (meansServerIsAway(error) && status.getState().reachable) pulling.nudge();
    throw error;
  }

  function onPage(page: SyncPage) {
    const { reachable } = status.getState();
    status.setState({ reachable: true });
    pulling.noteProgress();
    if (reachable === false) restartSending();
    const thumbnailsAreDue = page.listings.length > 0 || fetchingThumbnails.snapshot().error;
    if (!reachable || thumbnailsAreDue) fetchingThumbnails.nudge();
    if (pushAwaitsPull && !page.hasMore) sending.nudge();
  }

  function onBatch(ops: LocalOp[]) {
    sending.noteProgress();
    if (status.getState().reachable === false) void pulling.restart();
    if (ops.some(({ op, edit }) => op === 'delete' || edit.photos)) fetchingThumbnails.nudge();
  }

  const sending = laneFor(async (signal) => {
    const outcome = await pusher.push(signal, onBatch).catch(checkServer);
    pushAwaitsPull = outcome === 'restored';
    if (pushAwaitsPull) pulling.nudge();
  });

  const uploading = laneFor((signal) =>
    upload(signal, () => {
      uploading.noteProgress();
      sending.nudge();
      fetchingThumbnails.nudge();
    }).catch(checkServer),
  );

  const pulling = laneFor(
    (signal) =>
      puller.pull(signal, onPage).catch((error: unknown) => {
        if (meansServerIsAway(error)) status.setState({ reachable: false });
        throw error;
      }),
    (failures) => {
      const wait = afterFailures(failures) ?? IDLE_PULL_MS;
      return status.getState().reachable ? wait : Math.min(wait, LOOK_FOR_SERVER_MS);
    },
  );

  const fetchingThumbnails = laneFor(keepThumbnails);
  const lanes = [sending, uploading, pulling, fetchingThumbnails];

  function restartSending() {
    pusher.resetPace();
    void sending.restart();
    void uploading.restart();
  }

  function restartAll() {
    restartSending();
    puller.resetPace();
    fetchingThumbnails.cancelTimer();
    void pulling.restart();
  }

  async function untilIdle(watched: Lane[]) {
    while (watched.some((lane) => lane.snapshot().running)) {
      await Promise.all(watched.map((lane) => lane.idle()));
    }
  }

  /** Forgets every wait and tries at once, if the app is open. Call it when a connection changes. */
  function wake() {
    if (runsByItself()) restartAll();
  }

  return {
    status,
    wake,

    /** While the app is in the foreground, the engine syncs and retries by itself. */
    setForeground(foreground: boolean) {
      inForeground = foreground;
      if (foreground) wake();
      else lanes.forEach((lane) => lane.cancelTimer());
    },

    /** Sends, uploads and pulls once. True when the server answered and nothing is left waiting. */
    async syncNow(): Promise<boolean> {
      restartAll();
      await untilIdle([sending, uploading, pulling]);
      const { waiting } = await parts.database.read(countOutbox);
      return isSignedIn() && waiting === 0 && status.getState().trouble === null;
    },

    /** The server says that something changed. Resolves when the pull has ended, however it went. */
    pullNow: () => pulling.restart(),

    onQueued() {
      if (!runsByItself()) return;
      sending.nudge();
      uploading.nudge();
    },

    /** Abandons what is in flight, and resolves once none of it can reach the database. */
    async settle() {
      stop.abort();
      lanes.forEach((lane) => lane.cancelTimer());
      await untilIdle(lanes);
      stop = new AbortController();
      status.setState(status.getInitialState());
    },
  };
}
