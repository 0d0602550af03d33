import { openAuthSessionAsync } from 'expo-web-browser';

export interface AuthBrowser {
  /** Resolves with the deep link that the browser returned to, or null if the user closed it. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}

export const authBrowser: AuthBrowser = {
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
