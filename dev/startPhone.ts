import { networkInterfaces } from 'node:os';
import { execa } from 'execa';
import { fail, stopSignal } from './command';
import { startDevServer } from './server/startDevServer';
import { settings } from './settings';

function addressOnLan() {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!lan) fail('This computer is on no network. Join the phone’s Wi-Fi, or set PUBLIC_URL.');
  return `http://${lan.address}:${settings.PORT}`;
}

const publicUrl = settings.PUBLIC_URL ?? addressOnLan();
const server = await startDevServer({ host: '0.0.0.0', publicUrl });
await server.announce();
console.log('\nAnyone on this network can use these logins while the server runs.\n');

const { exitCode } = await execa({
  cwd: new URL('../app', import.meta.url),
  preferLocal: true,
  env: { EXPO_PUBLIC_API_URL: publicUrl, EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
  cancelSignal: stopSignal(),
  reject: false,
})`expo start ${process.argv.slice(2)}`;

await server.close();
process.exitCode = exitCode;
