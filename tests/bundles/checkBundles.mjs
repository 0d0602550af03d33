// Exports the iOS and Android Hermes bundles, then checks their size and their source modules.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 8_000_000;

execSync('expo export --platform ios --platform android --source-maps', {
  cwd: 'client',
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://wardbook.example',
  },
});

const { fileMetadata } = JSON.parse(readFileSync('client/dist/metadata.json', 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundlePath = `client/dist/${fileMetadata[platform].bundle}`;
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules`);

  assert.ok(sources.includes('/client/src/Root.tsx'), 'Expected paths relative to the repository.');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests)\/|react-native-web\//.test(source)),
    [],
  );
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
}
