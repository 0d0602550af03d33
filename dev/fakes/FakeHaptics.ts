import type { Haptics } from '@/shared/device/adapters/haptics';

export class FakeHaptics implements Haptics {
  warningCount = 0;

  playWarning(): void {
    this.warningCount += 1;
  }
}
