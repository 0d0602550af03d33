import type { DeviceAdapters } from '@/shared/device/DeviceContext';

export const STORAGE_KEY_NAME = 'wardbook.storageKey';

/** Encrypts values for AsyncStorage with the phone's key, which sign-out does not delete. */
export class StorageCipher {
  private keyPromise?: Promise<string>;

  constructor(private readonly device: Pick<DeviceAdapters, 'cipher' | 'secureStore'>) {}

  async encryptJson(value: unknown): Promise<string> {
    return this.device.cipher.encryptText(JSON.stringify(value), await this.getKey());
  }

  async decryptJson<Value>(ciphertext: string): Promise<Value> {
    return JSON.parse(await this.device.cipher.decryptText(ciphertext, await this.getKey()));
  }

  /** Concurrent callers share one promise, so that two keys are never generated. */
  private getKey(): Promise<string> {
    this.keyPromise ??= this.readOrCreateKey().catch((error) => {
      this.keyPromise = undefined;
      throw error;
    });
    return this.keyPromise;
  }

  private async readOrCreateKey(): Promise<string> {
    const { cipher, secureStore } = this.device;
    const storedKey = await secureStore.getItem(STORAGE_KEY_NAME);
    if (storedKey !== null) {
      return storedKey;
    }
    const key = await cipher.generateKey();
    await secureStore.setItem(STORAGE_KEY_NAME, key);
    return key;
  }
}
