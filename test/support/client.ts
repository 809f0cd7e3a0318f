export type Fetch = (request: Request) => Response | Promise<Response>;

/** A plain API client. Every call resolves to the status, headers and body, whatever the status. */
export function createClient(server: { url: string; fetch?: Fetch }, accessToken?: string) {
  async function send(method: string, path: string, content?: unknown) {
    const headers = new Headers(accessToken ? { Authorization: `Bearer ${accessToken}` } : {});
    const body = content instanceof FormData ? content : JSON.stringify(content);
    if (typeof body === 'string') headers.set('Content-Type', 'application/json');

    const request = new Request(server.url + path, { method, headers, body });
    const reply = await (server.fetch ?? fetch)(request);
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get('Content-Type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    upload(path: string, bytes: Uint8Array, name = 'photo.jpg', type = 'image/jpeg') {
      const form = new FormData();
      form.set('file', new File([bytes], name, { type }));
      return send('POST', path, form);
    },
  };
}

export type Client = ReturnType<typeof createClient>;
