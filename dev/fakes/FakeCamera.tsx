import type { Camera } from '@/shared/device/adapters/camera';

export class FakeCamera implements Camera {
  isPermissionGranted = true;

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }
}
