import { setTimeout } from 'node:timers/promises';
import { listen } from '../server/src/http/listen';
import { explainTakenPort, fail, stopSignal } from './command';
import { inPreview } from './expo';
import { startDevServer } from './server/startDevServer';
import { settings } from './settings';

const port = settings.PREVIEW_PORT;
const previewUrl = `http://localhost:${port}`;
const apiUrl = `http://localhost:${settings.PORT}`;

/** Asks for the page and its script, so that the first visitor does not wait for the bundler. */
async function warmBundle() {
  const fetchPage = () => fetch(previewUrl).catch(() => null);
  let page;
  while (!(page = await fetchPage())) await setTimeout(250, null, { ref: false });
  const [, script] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const bundle = await fetch(previewUrl + script);
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new Error('The app does not build. Mend the error above and reload.');
}

function* withoutSetupNotice(line: unknown) {
  if (!String(line).includes('Skipping web setup')) yield line;
}

// Expo would offer another port, which the server does not expect.
const probe = await listen(() => new Response(), { host: 'localhost', port }).catch(
  explainTakenPort(port, 'PREVIEW_PORT'),
);
await probe.drain();

const server = await startDevServer({
  host: '127.0.0.1',
  publicUrl: apiUrl,
  pageOrigins: [previewUrl, `http://127.0.0.1:${port}`],
});

console.log('Building the app. The first time takes about a minute.');
const stopping = stopSignal();
const expo = inPreview({
  env: { EXPO_PUBLIC_API_URL: apiUrl },
  stdio: ['ignore', 'ignore', [withoutSetupNotice, 'inherit']],
  cancelSignal: stopping,
  reject: false,
})`expo start --web --localhost --port ${port}`;

void warmBundle().then(
  () => server.announce({ App: previewUrl }),
  (error: Error) => stopping.aborted || console.error(error.message),
);

await expo;
await server.close();
if (!stopping.aborted) fail('Expo stopped by itself.');
