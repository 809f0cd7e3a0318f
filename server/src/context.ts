import type { Database } from './database/connect';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { WorkerPool } from './workers/pool';

/** What an entry point hands to `createServer`. */
export interface ServerParts {
  db: Database;
  mailer: Mailer;
  mediaDir: string;
  log: Log;
  /** The module that a worker thread loads, which exports `runTask` of workers/tasks.ts. */
  workerEntry: URL;
  settings: {
    /** Without a trailing slash. */
    publicUrl: string;
    geocoderUrl?: string;
    /** How many reverse proxies in front of the server add to X-Forwarded-For. */
    trustedProxies: number;
  };
}

/** What each subject's routes are made from. */
export interface ServerContext extends ServerParts {
  workers: WorkerPool;
  /** Aborts when shutdown begins. A response that never ends by itself must end on it. */
  stopping: AbortSignal;
  /** Registers work for after the last request, while the database is still open. */
  onClose(release: () => unknown): void;
}
