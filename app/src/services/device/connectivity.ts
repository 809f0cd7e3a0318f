import { addEventListener, configure } from '@react-native-community/netinfo';
import type { DeviceServices } from '../../types/device';

/** Online means that the server at `apiUrl` answers. Each change is reported once. */
export function createConnectivity(apiUrl: string): DeviceServices['onConnectivity'] {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A captive portal answers 200 as well, but with a web page.
    reachabilityTest: async ({ ok, headers }) =>
      ok && /json/.test(headers.get('content-type') ?? ''),
    // Android's own verdict is about the internet, which a server on the LAN does not need.
    useNativeReachability: false,
  });

  return (listener) => {
    let reported: boolean | undefined;
    return addEventListener(({ isConnected, isInternetReachable }) => {
      const online = isConnected === false ? false : isInternetReachable;
      if (online == null || online === reported) return;
      reported = online;
      listener(online);
    });
  };
}
