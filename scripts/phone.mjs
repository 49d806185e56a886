// Serves the API to the local network, and starts Expo with the app pointed at it.
import { networkInterfaces } from 'node:os';
import { finished, inRoot, main, run, start } from './run.mjs';

const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function lanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .map(({ address }) => address);
  const [best] = PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)));
  if (!best) throw new Error("Found no local network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  return best;
}

await main(async () => {
  const address = process.env.LAN_ADDRESS || lanAddress();
  const port = process.env.PORT || '8080';
  const serverUrl = `http://${address}:${port}`;
  await run(process.execPath, [inRoot('scripts/build.mjs')]);

  console.log(`Scan the QR code below with the phone. The app will use ${serverUrl}`);
  const children = [
    start(process.execPath, [inRoot('dist/fieldops.js'), 'serve'], {
      env: { HOST: address, PORT: port, LOG_LEVEL: process.env.LOG_LEVEL || 'error' },
    }),
    start('expo', ['start', '--lan'], {
      cwd: inRoot('mobile'),
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
    }),
  ];
  // Neither is of use without the other.
  await Promise.race(children.map(finished)).finally(() => children.forEach((child) => child.kill()));
});
