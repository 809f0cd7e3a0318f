import { errorReplySchema } from '@stockbed/domain';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Platform } from '../platform';
import { ApiFailureError } from './failure';

export const USUAL_TIMEOUT_MS = 15_000;

export type Call = Pick<AxiosRequestConfig, 'method' | 'params' | 'data' | 'timeout'> & {
  url: string;
  signal?: AbortSignal;
  accessToken?: string;
};

interface DownloadedFile {
  bytes: Uint8Array;
  mimeType: string;
}

/** Ways to call the server, by the kind of reply expected. Each throws only `ApiFailureError`. */
export interface Transport {
  json<Reply>(call: Call, schema: z.ZodType<Reply>): Promise<Reply>;
  noContent(call: Call): Promise<void>;
  file(call: Call): Promise<DownloadedFile>;
  /** The caller ends it through `signal`; it has no timeout. */
  eventStream(call: Call): Promise<ReadableStream<Uint8Array>>;
}

const unreachable = (cause?: unknown) =>
  new ApiFailureError({ kind: 'unreachable', retry: true }, { cause });

function throwUnreachable(cause: unknown): never {
  throw unreachable(cause);
}

/** Only an error in our own shape is the server's word. Any other reply came from the network. */
function failureFrom(status: number, body: unknown): ApiFailureError {
  const error = errorReplySchema.safeParse(body).data?.error;
  if (!error) return unreachable();
  const passing = status === 408 || status === 429 || status >= 500;
  return new ApiFailureError(
    passing
      ? { kind: 'busy', retry: true, status, error }
      : { kind: 'refused', retry: false, status, error },
  );
}

function parseJson(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

const authorization = (accessToken?: string): Record<string, string> =>
  accessToken ? { Authorization: `Bearer ${accessToken}` } : {};

export function createTransport({ apiUrl, fetch }: Pick<Platform, 'apiUrl' | 'fetch'>): Transport {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: 'fetch',
    env: { fetch },
    timeout: USUAL_TIMEOUT_MS,
    validateStatus: null,
  });
  const send = <Body>({ accessToken, ...call }: Call, responseType: 'json' | 'arraybuffer') =>
    http
      .request<Body>({
        ...call,
        headers: authorization(accessToken),
        ...(responseType === 'arraybuffer' && { responseType }),
      })
      .catch(throwUnreachable);

  return {
    async json(call, schema) {
      const { status, data } = await send(call, 'json');
      const reply = schema.safeParse(data);
      if (!reply.success) throw failureFrom(status, data);
      return reply.data;
    },
    async noContent(call) {
      const { status, data } = await send(call, 'json');
      if (status !== 204) throw failureFrom(status, data);
    },
    async file(call) {
      const { status, data, headers } = await send<ArrayBuffer>(call, 'arraybuffer');
      const [mimeType = ''] = String(headers['content-type']).split(';');
      if (status !== 200 || mimeType === 'text/html') throw failureFrom(status, parseJson(data));
      return { bytes: new Uint8Array(data), mimeType };
    },
    async eventStream({ url, signal, accessToken }) {
      const headers = { ...authorization(accessToken), Accept: 'text/event-stream' };
      const response = await fetch(apiUrl + url, { headers, signal }).catch(throwUnreachable);
      const isStream = response.headers.get('content-type')?.startsWith('text/event-stream');
      if (isStream && response.body) return response.body;
      throw failureFrom(response.status, await response.json().catch(throwUnreachable));
    },
  };
}
