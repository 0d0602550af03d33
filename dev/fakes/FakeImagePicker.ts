import type { ImagePicker } from '@/shared/device/adapters/imagePicker';

export class FakeImagePicker implements ImagePicker {
  imageContent: ArrayBuffer | null = null;

  async pickImage(): Promise<ArrayBuffer | null> {
    return this.imageContent;
  }
}
