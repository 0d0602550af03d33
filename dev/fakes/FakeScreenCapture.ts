import type { ScreenCapture } from '@/shared/device/adapters/screenCapture';

export class FakeScreenCapture implements ScreenCapture {
  isHiddenInAppSwitcher = false;

  async hideInAppSwitcher(): Promise<void> {
    this.isHiddenInAppSwitcher = true;
  }
}
