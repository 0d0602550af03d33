import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey(): Promise<string>;
  /** Returns a random 12-byte nonce, the encrypted UTF-8 of `text` and the 16-byte tag. */
  encryptText(text: string, key: string): Promise<string>;
  /** Rejects if `ciphertext` was changed or was encrypted with another key. */
  decryptText(ciphertext: string, key: string): Promise<string>;
}

const NONCE_BASE64_LENGTH = 16;

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  async encryptText(text, key) {
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), await importKey(key));
    return sealedData.combined('base64');
  },

  async decryptText(ciphertext, key) {
    // On Android, fromCombined accepts no base64, although its type allows it. fromParts does.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, NONCE_BASE64_LENGTH),
      ciphertext.slice(NONCE_BASE64_LENGTH),
    );
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, await importKey(key)));
  },
};

function importKey(key: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(key, 'base64');
}
