import type { AuthBrowser } from '@/shared/device/adapters/authBrowser';

export class FakeAuthBrowser implements AuthBrowser {
  /** A test replaces this with what the user does on the login page. By default, they close it. */
  openAuthSession: AuthBrowser['openAuthSession'] = async () => null;

  getReturnUrl(): string {
    return 'wardbook://sign-in';
  }

  async computeSha256(text: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  }
}
