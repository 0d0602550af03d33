import type { Cipher } from '@/shared/device/adapters/cipher';

const NONCE_BYTE_COUNT = 12;

/** Real AES-256-GCM through WebCrypto, with the same byte layout as the phone's adapter. */
export class FakeCipher implements Cipher {
  async generateKey(): Promise<string> {
    return encodeBase64(crypto.getRandomValues(new Uint8Array(32)));
  }

  async encryptBytes(bytes: Uint8Array<ArrayBuffer>, key: string): Promise<string> {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const encrypted = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv: nonce },
      await importKey(key),
      bytes,
    );
    // The nonce's length is a multiple of 3 bytes, so its base64 has no padding.
    return encodeBase64(nonce) + encodeBase64(new Uint8Array(encrypted));
  }

  async decryptBytes(ciphertext: string, key: string): Promise<Uint8Array> {
    const bytes = decodeBase64(ciphertext);
    const decrypted = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: bytes.slice(0, NONCE_BYTE_COUNT) },
      await importKey(key),
      bytes.slice(NONCE_BYTE_COUNT),
    );
    return new Uint8Array(decrypted);
  }
}

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', decodeBase64(key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}
