import AsyncStorage from '@react-native-async-storage/async-storage';

import type { QueuedEntry } from './queuedEntry';
import type { StorageCipher } from './StorageCipher';

export const QUEUE_KEY_PREFIX = 'wardbook.queue.';
const FORMAT_VERSION = 1;

interface StoredEntry {
  version: number;
  entry: QueuedEntry;
}

export interface SyncQueueState {
  /** The user's entries in all facilities, oldest first. */
  entries: QueuedEntry[];
  /** The storage keys of the user's entries that could not be decrypted or parsed. */
  unreadableKeys: string[];
  hasColleagueEntries: boolean;
}

/** One user's unsent entries. Each has its own storage key, so no write can damage another. */
export class SyncQueue {
  private state: SyncQueueState = { entries: [], unreadableKeys: [], hasColleagueEntries: false };
  private readonly listeners = new Set<() => void>();

  /** `userId` is undefined while nobody is signed in. */
  constructor(
    private readonly cipher: StorageCipher,
    private readonly userId?: string,
  ) {}

  getState = (): SyncQueueState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the user's entries. Those of other users are never decrypted. */
  async loadEntries(): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(QUEUE_KEY_PREFIX),
    );
    const ownKeys = keys.filter((key) => key.startsWith(`${QUEUE_KEY_PREFIX}${this.userId}.`));
    await this.readEntries(ownKeys);
    this.setState({ hasColleagueEntries: keys.length > ownKeys.length });
  }

  /** A read can fail only for the moment: iOS withholds the key while the phone is locked. */
  async reloadUnreadableEntries(): Promise<void> {
    if (this.state.unreadableKeys.length > 0) {
      await this.readEntries(this.state.unreadableKeys);
    }
  }

  /** Adds `entry`, or replaces the one with its id. Resolves after the storage write. */
  async saveEntry(entry: QueuedEntry): Promise<void> {
    const storedEntry: StoredEntry = { version: FORMAT_VERSION, entry };
    await AsyncStorage.setItem(getStorageKey(entry), await this.cipher.encryptJson(storedEntry));
    this.setState({ entries: this.mergeEntries([entry]) });
  }

  async confirmEntries(entries: QueuedEntry[]): Promise<void> {
    await AsyncStorage.multiRemove(entries.map(getStorageKey));
    this.setState({
      entries: this.mergeEntries(entries.map((entry) => ({ ...entry, status: 'confirmed' }))),
    });
  }

  async discardEntry(entry: QueuedEntry): Promise<void> {
    await AsyncStorage.removeItem(getStorageKey(entry));
    this.evictEntries([entry]);
  }

  async discardUnreadableEntries(): Promise<void> {
    await this.reloadUnreadableEntries();
    await AsyncStorage.multiRemove(this.state.unreadableKeys);
    this.setState({ unreadableKeys: [] });
  }

  /** Removes from memory entries that are no longer stored. */
  evictEntries(entries: QueuedEntry[]): void {
    const evictedIds = new Set(entries.map(({ id }) => id));
    this.setState({ entries: this.state.entries.filter(({ id }) => !evictedIds.has(id)) });
  }

  private async readEntries(keys: string[]): Promise<void> {
    const entries = await Promise.all(keys.map((key) => this.readEntry(key)));
    this.setState({
      entries: this.mergeEntries(entries.filter((entry) => entry !== null)),
      unreadableKeys: keys.filter((_key, index) => entries[index] === null),
    });
  }

  private async readEntry(key: string): Promise<QueuedEntry | null> {
    try {
      const ciphertext = await AsyncStorage.getItem(key);
      const { version, entry } = await this.cipher.decryptJson<StoredEntry>(ciphertext ?? '');
      return version === FORMAT_VERSION ? entry : null;
    } catch {
      return null;
    }
  }

  private mergeEntries(newEntries: QueuedEntry[]): QueuedEntry[] {
    const entriesById = new Map(
      [...this.state.entries, ...newEntries].map((entry) => [entry.id, entry]),
    );
    return [...entriesById.values()].sort(
      (first, second) => Date.parse(first.queuedAt) - Date.parse(second.queuedAt),
    );
  }

  private setState(changes: Partial<SyncQueueState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

function getStorageKey({ userId, id }: QueuedEntry): string {
  return `${QUEUE_KEY_PREFIX}${userId}.${id}`;
}
