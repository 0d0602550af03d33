import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { DeviceAdapters } from '@/shared/device/DeviceContext';

const STORAGE_KEY_NAME = 'wardbook.storageKey';

/** Compresses and encrypts JSON for AsyncStorage. Sign-out does not delete the key. */
export class StorageCipher {
  private keyPromise?: Promise<string>;

  constructor(private readonly device: Pick<DeviceAdapters, 'cipher' | 'secureStore'>) {}

  async encryptJson(value: unknown): Promise<string> {
    const bytes = deflateSync(strToU8(JSON.stringify(value)), { level: 1 });
    return this.device.cipher.encryptBytes(bytes, await this.getKey());
  }

  async decryptJson<Value>(ciphertext: string): Promise<Value> {
    const bytes = await this.device.cipher.decryptBytes(ciphertext, await this.getKey());
    return JSON.parse(strFromU8(inflateSync(bytes)));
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
