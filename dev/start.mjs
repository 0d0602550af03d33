// Starts the server together with Expo: for phones, or with `--preview` for the browser.
// Any other argument is passed to `expo start`.
import { createRequire } from 'node:module';

import concurrently from 'concurrently';

// Expo uses the same lookup for its QR code. The package has no ES module export.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const isPreview = process.argv.includes('--preview');
const expoArguments = process.argv.slice(2).filter((argument) => argument !== '--preview');
const isLocalOnly = isPreview || expoArguments.includes('--localhost');
const apiHost = isLocalOnly ? 'localhost' : (await lanNetwork()).address;
process.env.EXPO_PUBLIC_API_URL ??= `http://${apiHost}:${process.env.PORT ?? 8000}`;
console.log(`The app uses the server at ${process.env.EXPO_PUBLIC_API_URL}`);

const expoCommand = isPreview
  ? { command: `expo start --web ${expoArguments.join(' ')}`, cwd: 'dev/preview' }
  : { command: `expo start ${expoArguments.join(' ')}`, cwd: 'client' };

// Expo prints its QR code only with `raw` output.
const { result } = concurrently(['npm run dev:server', expoCommand], {
  raw: true,
  killOthersOn: ['failure', 'success'],
});
await result.catch(() => process.exit(1));
