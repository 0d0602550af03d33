import { AESEncryptionKey } from 'expo-crypto';

export interface Cipher {
  /** Returns a 256-bit key in base64. */
  generateKey(): Promise<string>;
}

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
};
