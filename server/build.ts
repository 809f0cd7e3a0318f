import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

await rm(folder('dist'), { recursive: true, force: true });
await build({
  absWorkingDir: folder('.'),
  entryPoints: { main: 'src/main.ts', manage: 'src/manage.ts', worker: 'src/workers/tasks.ts' },
  outdir: 'dist',
  bundle: true,
  // Keeps each worker task, and the packages that it needs, unloaded until its first use.
  splitting: true,
  // The domain is TypeScript source, so it is bundled. Every other package loads as installed.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@stockbed/domain'),
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  sourcemap: true,
  logLevel: 'info',
});
