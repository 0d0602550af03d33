import type { ScreenCapture } from '@/shared/device/adapters/screenCapture';

export class FakeScreenCapture implements ScreenCapture {
  isCapturePrevented = false;

  async preventCapture(): Promise<void> {
    this.isCapturePrevented = true;
  }
}
