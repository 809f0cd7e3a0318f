import type { Photo } from '@stockbed/domain';

export type SqlValue = string | number | null;

/** One SQLite connection. The caller never runs two statements at once. */
export interface SqlConnection {
  /** Runs a script of statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and gives its rows as arrays of column values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** The keychain. Every call may reject while the phone is locked. */
export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Photos taken on this phone. They go by name, because the app's folder moves on update. */
export interface PhotoFiles {
  /** Moves a temporary JPEG to where the system will not clear it. */
  keep(temporaryUri: string, name: string): Promise<void>;
  /** The file as `FormData` takes it, or null when it is gone. */
  open(name: string): Promise<Blob | null>;
  uriOf(name: string): string;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

/** Small copies of the server's photos, kept so that lists have pictures offline. */
export interface Thumbnails {
  /** Stores the JPEG at `url`. Rejects when it cannot be fetched now. */
  keep(photo: Pick<Photo, 'key' | 'url'>, signal: AbortSignal): Promise<void>;
  /** The stored copy if there is one, else `url`. */
  uriOf(photo: Pick<Photo, 'key' | 'url'>): string;
  remove(key: string): Promise<void>;
  /** Forgets every copy, and whatever the image view has cached. */
  clear(): Promise<void>;
}

/** What the services need from wherever they run: a phone, the browser preview or Node. */
export interface Platform {
  apiUrl: string;
  /** Must stream response bodies, and send `FormData` holding what `PhotoFiles.open` gives. */
  fetch: (input: string | URL | Request, init?: RequestInit) => Promise<Response>;
  openDatabase(): Promise<SqlConnection>;
  secureStore: SecureStore;
  photoFiles: PhotoFiles;
  thumbnails: Thumbnails;
  /** A random UUID. */
  newId(): string;
}
