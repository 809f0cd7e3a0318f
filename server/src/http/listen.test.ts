import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listen } from './listen';

test('draining closes idle and unused connections without waiting for its time limit', async () => {
  const host = '127.0.0.1';
  const { port, drain } = await listen(() => new Response('ok'), { host, port: 0 });
  const unused = connect(port, host);
  await once(unused, 'connect');
  await (await fetch(`http://${host}:${port}`)).text();

  // The limit never comes, so only closing the connections can end the drain.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  await Promise.all([drain(), once(unused, 'close')]);
  expect(unused.closed).toBe(true);
});
