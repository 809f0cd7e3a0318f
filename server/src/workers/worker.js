// A thread's entry when the server runs from source: threads do not inherit a TypeScript loader.
// The built server has a worker.js of its own, compiled from tasks.ts.
import { register } from 'tsx/esm/api';

register();

export const { runTask } = await import('./tasks.ts');
