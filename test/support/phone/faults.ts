import { once } from 'node:events';

type Deliver = (request: Request) => Promise<Response>;

/** What the network does with one request. `deliver` takes it to the server. */
export type Fault = (request: Request, deliver: Deliver) => Promise<Response>;

export const healthy: Fault = (request, deliver) => deliver(request);

export const offline = (): Promise<never> =>
  Promise.reject(new TypeError('Network request failed'));

export const loseReply: Fault = (request, deliver) => deliver(request).then(offline);

/** A request that is garbage-collected never hears that its sender gave up. */
const hanging = new Set<Request>();

/** The connection claims to be up, and nothing comes back until the phone gives up. */
export const hang: Fault = async (request) => {
  hanging.add(request);
  await once(request.signal, 'abort');
  hanging.delete(request);
  throw request.signal.reason;
};

export const page =
  (status: number): Fault =>
  async () =>
    new Response('<h1>Guest Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });

export const pathOf = (request: Request) => new URL(request.url).pathname;

export const only =
  (path: string, fault: Fault): Fault =>
  (request, deliver) =>
    (pathOf(request) === path ? fault : healthy)(request, deliver);

/** Holds replies back until `release`. `reached` resolves once the server has made the first. */
export function delayReply() {
  let [release, onReached] = [() => {}, () => {}];
  const released = new Promise<void>((resolve) => (release = resolve));
  const reached = new Promise<void>((resolve) => (onReached = resolve));
  const fault: Fault = async (request, deliver) => {
    const reply = await deliver(request);
    onReached();
    await released;
    return reply;
  };
  return { fault, reached, release };
}
