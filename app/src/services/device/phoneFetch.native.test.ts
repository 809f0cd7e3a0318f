import { File, Paths } from 'expo-file-system';
import { answerNativeRequests } from '../../../../test/native/network';
import { createApi } from '../api/endpoints';
import { createTransport } from '../api/transport';
import { followEventStream } from '../push/eventStream';
import { phoneFetch } from './phoneFetch';
import { photoFiles } from './photoFiles';

const API = 'https://stockbed.test';
const transport = createTransport({ apiUrl: API, fetch: phoneFetch });
const api = createApi(transport);
const UNREACHABLE = { failure: { kind: 'unreachable' } };
const bytesOf = (text) => new TextEncoder().encode(text);

test('a kept photo goes up as a multipart file', async () => {
  const photo = { key: 'abc', url: `${API}/media/abc`, width: 64, height: 48 };
  const requests = answerNativeRequests((reply) => reply.json(photo));
  const cropped = new File(Paths.cache, 'cropped.jpg');
  cropped.write('the photo');
  await photoFiles.keep(cropped.uri, 'maple.jpg');

  expect(await api.uploadPhoto(await photoFiles.open('maple.jpg'), {})).toEqual(photo);

  const [{ url, headers, body }] = requests;
  const [, boundary] = headers.get('content-type').split('multipart/form-data; boundary=');
  expect(url).toBe(`${API}/media`);
  expect(body).toContain('form-data; name="file"; filename="maple.jpg"');
  expect(body).toContain(`\r\n\r\nthe photo\r\n--${boundary}--`);
});

test('a timeout cancels the native request', async () => {
  const requests = answerNativeRequests(() => undefined);

  await expect(api.pull({ limit: 500 }, { timeout: 20 })).rejects.toMatchObject(UNREACHABLE);

  expect(requests[0].canceled).toBe(true);
});

test('a file that arrives in pieces is read whole', async () => {
  answerNativeRequests(async (reply) => {
    await reply.stream();
    reply.write(new Uint8Array([1, 2]));
    reply.write(new Uint8Array([3]));
    reply.end();
  });

  const { bytes } = await transport.file({ url: '/exports/inventory' });

  expect([...bytes]).toEqual([1, 2, 3]);
});

test('a file that is cut short fails instead of passing for whole', async () => {
  answerNativeRequests(async (reply) => {
    await reply.stream();
    reply.write(new Uint8Array([1, 2]));
    reply.drop();
  });

  await expect(transport.file({ url: '/exports/inventory' })).rejects.toMatchObject(UNREACHABLE);
});

test('half a JSON reply, as Android gives when the connection drops, is tried again', async () => {
  answerNativeRequests((reply) => reply.text('{"cursor":"1","listi', 'application/json'));

  await expect(api.pull({ limit: 500 }, {})).rejects.toMatchObject(UNREACHABLE);
});

test('a reply that crosses with an abort is not read', async () => {
  const controller = new AbortController();
  answerNativeRequests((reply) => {
    reply.json({});
    controller.abort();
  });

  await expect(phoneFetch(`${API}/sync`, { signal: controller.signal })).rejects.toThrow('aborted');
});

test('events arrive while the stream is open, even split inside a character', async () => {
  const event = bytesOf('event: notification\ndata: 5 × Arce\n\n');
  const split = event.indexOf(0xc3) + 1;
  const requests = answerNativeRequests(async (reply) => {
    await reply.stream();
    reply.write(event.slice(0, split));
    reply.write(event.slice(split));
  });

  let close;
  const received = await new Promise((resolve) => {
    close = followEventStream(api.openEvents, resolve);
  });
  close();

  expect(received).toMatchObject({ event: 'notification', data: '5 × Arce' });
  expect(requests[0].canceled).toBe(true);
});
