import type { AuthBrowser } from '@/shared/device/adapters/authBrowser';

export class FakeAuthBrowser implements AuthBrowser {
  returnedUrl: string | null = null;

  async openAuthSession(): Promise<string | null> {
    return this.returnedUrl;
  }
}
