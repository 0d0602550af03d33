import type { Cipher } from '@/shared/device/adapters/cipher';

export class FakeCipher implements Cipher {
  async generateKey(): Promise<string> {
    return btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(32))));
  }
}
