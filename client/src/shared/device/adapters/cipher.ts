import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey(): Promise<string>;
  /** Returns a random 12-byte nonce, the encrypted `bytes` and the 16-byte tag. */
  encryptBytes(bytes: Uint8Array<ArrayBuffer>, key: string): Promise<string>;
  /** Rejects if `ciphertext` was changed or was encrypted with another key. */
  decryptBytes(ciphertext: string, key: string): Promise<Uint8Array>;
}

const NONCE_BASE64_LENGTH = 16;

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  async encryptBytes(bytes, key) {
    const sealedData = await aesEncryptAsync(bytes, await importKey(key));
    return sealedData.combined('base64');
  },

  async decryptBytes(ciphertext, key) {
    // On Android, fromCombined accepts no base64, although its type allows it. fromParts does.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, NONCE_BASE64_LENGTH),
      ciphertext.slice(NONCE_BASE64_LENGTH),
    );
    return aesDecryptAsync(sealedData, await importKey(key));
  },
};

function importKey(key: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(key, 'base64');
}
