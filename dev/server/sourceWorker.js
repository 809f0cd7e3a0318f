// A thread's entry when the server runs from source: threads do not inherit a TypeScript loader.
import { register } from 'tsx/esm/api';

register();

export const { runTask } = await import('../../server/src/workers/tasks.ts');
