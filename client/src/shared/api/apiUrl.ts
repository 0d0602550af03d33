/** Checks the server address that the bundler inlined. Only development may use cleartext HTTP. */
export function validateApiUrl(apiUrl: string | undefined, nodeEnv: string | undefined): string {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
  }
  // A release build for iOS would send cleartext to an address on the local network.
  if (nodeEnv !== 'development' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build: ${apiUrl}`);
  }
  return apiUrl;
}
