import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';

/** Opens `GET /events` for the rest of the test. The result fills in as events arrive. */
export async function openEvents(
  { url }: { url: string },
  { accessToken }: { accessToken: string },
) {
  const hangUp = new AbortController();
  const reply = await fetch(`${url}/events`, {
    headers: { Authorization: `Bearer ${accessToken}` },
    signal: hangUp.signal,
  });
  const seen = {
    status: reply.status,
    changes: 0,
    heartbeats: 0,
    notifications: [],
    isOpen: true,
    hangUp: () => hangUp.abort(),
  };
  const parser = createParser({
    onComment: () => seen.heartbeats++,
    onEvent({ event, data }) {
      if (event === 'changed') seen.changes++;
      if (event === 'notification') seen.notifications.push(JSON.parse(data));
    },
  });
  const noteEnd = () => (seen.isOpen = false);
  reply.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: parser.feed }))
    .then(noteEnd, noteEnd);
  onTestFinished(seen.hangUp);
  return seen;
}
