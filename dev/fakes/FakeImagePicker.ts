import type { ImagePicker } from '@/shared/device/adapters/imagePicker';

export class FakeImagePicker implements ImagePicker {
  imageUri: string | null = null;

  async pickImage(): Promise<string | null> {
    return this.imageUri;
  }
}
