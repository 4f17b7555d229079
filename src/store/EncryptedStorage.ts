import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { loadCredential, saveCredential } from '../security/credentials';
import type { Services } from '../services';
import { decodeUtf8 } from '../utils/decodeUtf8';

const STORAGE_ITEM = 'sessionData';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;

type Dependencies = Pick<Services, 'storage' | 'credentialStore' | 'random'>;
type Items = Record<string, string>;

/**
 * The signed-in user's data on disk: one item of `storage`, encrypted with a
 * keychain key. While it is closed, it is empty and ignores writes.
 */
export class EncryptedStorage {
  private readonly services: Dependencies;
  private key: Uint8Array | null = null;
  private items: Items = {};

  constructor(services: Dependencies) {
    this.services = services;
  }

  async open(): Promise<void> {
    const key = await this.loadOrCreateKey();
    const stored = await this.services.storage.getItem(STORAGE_ITEM);
    this.items = stored === null ? {} : decryptItems(key, stored);
    this.key = key;
  }

  /** Closes the storage and deletes its data. */
  async erase(): Promise<void> {
    this.key = null;
    this.items = {};
    await this.services.storage.removeItem(STORAGE_ITEM);
  }

  async getItem(name: string): Promise<string | null> {
    return this.items[name] ?? null;
  }

  async setItem(name: string, value: string): Promise<void> {
    await this.write({ ...this.items, [name]: value });
  }

  async removeItem(name: string): Promise<void> {
    const items = { ...this.items };
    delete items[name];
    await this.write(items);
  }

  private async write(items: Items): Promise<void> {
    if (this.key === null) {
      return;
    }
    this.items = items;
    const nonce = this.services.random.getBytes(NONCE_BYTE_COUNT);
    const ciphertext = xchacha20poly1305(this.key, nonce).encrypt(
      utf8ToBytes(JSON.stringify(items))
    );
    await this.services.storage.setItem(
      STORAGE_ITEM,
      base64.encode(concatBytes(nonce, ciphertext))
    );
  }

  private async loadOrCreateKey(): Promise<Uint8Array> {
    const { credentialStore, random } = this.services;
    const storedKey = await loadCredential(credentialStore, 'storageKey');
    if (storedKey !== null) {
      return base64.decode(storedKey);
    }
    const key = random.getBytes(KEY_BYTE_COUNT);
    await saveCredential(credentialStore, 'storageKey', base64.encode(key));
    return key;
  }
}

function decryptItems(key: Uint8Array, stored: string): Items {
  try {
    const bytes = base64.decode(stored);
    const cipher = xchacha20poly1305(key, bytes.subarray(0, NONCE_BYTE_COUNT));
    return JSON.parse(
      decodeUtf8(cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT)))
    );
  } catch {
    // Damaged data, or data of another key, must not prevent the app from starting.
    return {};
  }
}
