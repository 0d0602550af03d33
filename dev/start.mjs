// Starts the server together with Expo: for phones, or with `--preview` for the browser.
// Any other argument is passed to `expo start`.
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const isPreview = process.argv.includes('--preview');
const expoArguments = process.argv.slice(2).filter((argument) => argument !== '--preview');
const apiHost = (!isPreview && findLanAddress()) || 'localhost';
process.env.EXPO_PUBLIC_API_URL ??= `http://${apiHost}:${process.env.PORT ?? 8000}`;

const expoCommand = isPreview
  ? { command: `expo start --web ${expoArguments.join(' ')}`, cwd: 'dev/preview' }
  : { command: `expo start ${expoArguments.join(' ')}`, cwd: 'client' };

// Expo prints its QR code only with `raw` output.
const { result } = concurrently(['npm run dev:server', expoCommand], {
  raw: true,
  killOthersOn: ['failure', 'success'],
});
await result.catch(() => process.exit(1));
