import AsyncStorage from '@react-native-async-storage/async-storage';
import { differenceInHours } from 'date-fns/differenceInHours';

import { getServerNow } from '@/shared/serverClock';

import type { StorageCipher } from './StorageCipher';
import { QUEUE_KEY_PREFIX } from './SyncQueue';

const KEY_PREFIX = 'wardbook.draft.';
const WRITE_DELAY_MS = 500;
const MAX_AGE_HOURS = 24;
// Together these hold the drafts to 1 MB of the 6 MB that AsyncStorage has on Android.
const MAX_DRAFT_COUNT = 20;
const MAX_CIPHERTEXT_LENGTH = 50_000;

export interface Draft<Values = unknown> {
  /** Also the id of the queued entry that saving the draft creates. */
  id: string;
  /** Names the facility, the form and the record that the form acts on. */
  formKey: string;
  /** ISO timestamp of the last change, by the server's clock. */
  typedAt: string;
  values: Values;
}

/** One user's unsaved form values. */
export class DraftStore {
  private readonly userKeyPrefix: string;
  private readonly pendingDrafts = new Map<string, Draft>();
  private readonly lockedIds = new Set<string>();
  private writeTimer?: ReturnType<typeof setTimeout>;
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** `userId` is undefined while nobody is signed in. */
  constructor(
    private readonly cipher: StorageCipher,
    userId?: string,
  ) {
    this.userKeyPrefix = `${KEY_PREFIX}${userId}.`;
  }

  /** The user's latest draft with `formKey` that is neither expired nor locked. */
  findDraft<Values>(formKey: string): Promise<Draft<Values> | undefined> {
    return this.runOperation(async () => {
      for (const { key, typedAt, ciphertext } of await readStoredDrafts()) {
        if (key.startsWith(this.userKeyPrefix) && !isExpired(typedAt)) {
          const draft = await this.cipher.decryptJson<Draft<Values>>(ciphertext).catch(() => null);
          if (draft?.formKey === formKey && !this.lockedIds.has(draft.id)) {
            return draft;
          }
        }
      }
      return undefined;
    });
  }

  /** Hides an open form's draft from a second copy of the form. Returns the unlock function. */
  lockDraft(id: string): () => void {
    this.lockedIds.add(id);
    return () => this.lockedIds.delete(id);
  }

  /** Stores `draft` within `WRITE_DELAY_MS`, so that a keystroke never waits for encryption. */
  scheduleWrite(draft: Draft): void {
    this.pendingDrafts.set(draft.id, draft);
    this.writeTimer ??= setTimeout(() => void this.flushWrites(), WRITE_DELAY_MS);
  }

  async flushWrites(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    const drafts = [...this.pendingDrafts.values()];
    this.pendingDrafts.clear();
    await this.runOperation(() => Promise.all(drafts.map((draft) => this.writeDraft(draft))));
  }

  async removeDraft(id: string): Promise<void> {
    this.pendingDrafts.delete(id);
    await this.runOperation(() => AsyncStorage.removeItem(this.userKeyPrefix + id));
  }

  /** Removes the drafts of all users that are expired, in the sync queue or over the count limit. */
  async pruneDrafts(): Promise<void> {
    await this.runOperation(async () => {
      const keys = await AsyncStorage.getAllKeys();
      for (const [index, { key, typedAt }] of (await readStoredDrafts()).entries()) {
        const isQueued = keys.includes(key.replace(KEY_PREFIX, QUEUE_KEY_PREFIX));
        if (isExpired(typedAt) || isQueued || index >= MAX_DRAFT_COUNT) {
          await AsyncStorage.removeItem(key);
        }
      }
    });
  }

  private async writeDraft(draft: Draft): Promise<void> {
    const ciphertext = await this.cipher.encryptJson(draft);
    if (ciphertext.length <= MAX_CIPHERTEXT_LENGTH) {
      // The time is repeated in plain text, so that pruning decrypts no other user's draft.
      await AsyncStorage.setItem(this.userKeyPrefix + draft.id, `${draft.typedAt}\n${ciphertext}`);
    }
  }

  /**
   * Runs operations one at a time, so that a slow write cannot undo a later removal. A failure
   * resolves to undefined, because a form must stay usable without its draft.
   */
  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result | undefined> {
    const result = this.lastOperation.then(operation).catch(() => undefined);
    this.lastOperation = result;
    return result;
  }
}

/** The drafts of all users, still encrypted, latest first. */
async function readStoredDrafts(): Promise<{ key: string; typedAt: string; ciphertext: string }[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const storedDrafts = await Promise.all(
    keys.map(async (key) => {
      const [typedAt = '', ciphertext = ''] = (await AsyncStorage.getItem(key))?.split('\n') ?? [];
      return { key, typedAt, ciphertext };
    }),
  );
  return storedDrafts.sort(
    (first, second) => Date.parse(second.typedAt) - Date.parse(first.typedAt),
  );
}

function isExpired(typedAt: string): boolean {
  return differenceInHours(getServerNow(), typedAt) >= MAX_AGE_HOURS;
}
