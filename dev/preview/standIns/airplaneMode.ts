import type { Platform } from '../../../app/src/services/platform';
import type { DeviceServices } from '../../../app/src/types/device';
import { useSwitches } from '../switches';

/** While a cache of this name exists, `public/airplaneWorker.js` refuses the server's photos. */
const WORKER_FLAG = 'airplane-mode';

const isOn = () => useSwitches.getState().airplaneMode;

const onSwitched = (listener: () => void) =>
  useSwitches.subscribe((now, before) => {
    if (now.airplaneMode !== before.airplaneMode) listener();
  });

let radio = new AbortController();

async function followSwitch() {
  if (isOn()) {
    radio.abort(new TypeError('Network request failed'));
    await caches.open(WORKER_FLAG);
    await navigator.serviceWorker.register('/airplaneWorker.js');
  } else {
    radio = new AbortController();
    await caches.delete(WORKER_FLAG);
  }
}

export function startAirplaneMode() {
  onSwitched(followSwitch);
  return followSwitch();
}

/** Fails in airplane mode. Switching that on also breaks the requests and streams in flight. */
export const fetchOverRadio: Platform['fetch'] = (input, init) => {
  const request = new Request(input, init);
  return fetch(request, { signal: AbortSignal.any([request.signal, radio.signal]) });
};

/** Reports the switch as a phone does: as a change of connectivity. */
export const withAirplaneMode =
  (onConnectivity: DeviceServices['onConnectivity']): DeviceServices['onConnectivity'] =>
  (listener) => {
    const stops = [
      onConnectivity((online) => listener(online && !isOn())),
      onSwitched(() => listener(!isOn())),
    ];
    return () => stops.forEach((stop) => stop());
  };
