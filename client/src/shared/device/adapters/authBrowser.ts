import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface AuthBrowser {
  /** The deep link that ends the browser session. The server checks it against an allowlist. */
  getReturnUrl(): string;
  /** Resolves with the digest in base64. */
  computeSha256(text: string): Promise<string>;
  /** Resolves with the deep link that the browser returned to, or null if the user closed it. */
  openAuthSession(url: string): Promise<string | null>;
}

function getReturnUrl(): string {
  return createURL('sign-in');
}

export const authBrowser: AuthBrowser = {
  getReturnUrl,
  computeSha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
  async openAuthSession(url) {
    const result = await openAuthSessionAsync(url, getReturnUrl(), {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
