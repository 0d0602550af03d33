import type { LocalAuthentication } from '@/shared/device/adapters/localAuthentication';

export class FakeLocalAuthentication implements LocalAuthentication {
  isScreenLockSet = true;
  shouldAuthenticate = true;

  async hasScreenLock(): Promise<boolean> {
    return this.isScreenLockSet;
  }

  async authenticateUser(): Promise<boolean> {
    return this.shouldAuthenticate;
  }
}
