import { fetch } from 'expo/fetch';

async function readWhole(body: ReadableStream<Uint8Array> | null): Promise<ArrayBuffer> {
  const chunks: Uint8Array[] = [];
  await body?.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) }));

  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole.buffer;
}

/** expo/fetch, which streams replies and uploads files from disk, less two faults on Android. */
export async function phoneFetch(
  input: string | URL | Request,
  init?: RequestInit,
): Promise<Response> {
  const response = await fetch(input, init);

  // If an abort crosses with the end of the reply, reading the body never settles.
  const signal = input instanceof Request ? input.signal : init?.signal;
  if (signal?.aborted) throw new Error('The request was aborted.');

  // When the connection drops, the native reader passes half a file off as whole. The stream fails.
  response.arrayBuffer = () => readWhole(response.body);
  return response;
}
