import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/shared/api/errors';

import type { QueuedEntry, Refusal } from './queuedEntry';
import type { SyncQueue } from './SyncQueue';

const REFUSAL_STATUSES = [400, 404, 409, 413];
// These concern the author, so the facility's other entries would get the same answer.
const FACILITY_WIDE_STATUSES = [401, 403, 429];
const BATCH_SIZE = 4;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface QueueSenderOptions {
  /** Resolves only if the server has stored `entry`. */
  postEntry: (entry: QueuedEntry) => Promise<void>;
  onFlushEnd: (result: { hasFailures: boolean }) => void;
}

/** Sends queued entries oldest first, a batch at a time, and retries with exponential backoff. */
export class QueueSender {
  private isActive = false;
  private isFlushing = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;
  /** The entries that wait for the next retry. */
  private readonly failedIds = new Set<string>();

  constructor(
    private readonly syncQueue: SyncQueue,
    private readonly options: QueueSenderOptions,
  ) {}

  /** Flushes now, on each new entry, on reconnect and on foreground. Returns the stop function. */
  startSending(): () => void {
    this.isActive = true;
    const unsubscribeFunctions = [
      this.syncQueue.subscribe(() => void this.flushQueue()),
      onlineManager.subscribe(() => void this.retryEntries()),
      focusManager.subscribe(() => void this.retryEntries()),
    ];
    void this.retryEntries();
    return () => {
      this.isActive = false;
      clearTimeout(this.retryTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  retryEntries(): Promise<void> {
    this.failedIds.clear();
    return this.flushQueue();
  }

  private async flushQueue(): Promise<void> {
    if (this.isFlushing || this.getNextBatch().length === 0) {
      return;
    }
    this.isFlushing = true;
    for (let batch = this.getNextBatch(); batch.length > 0; batch = this.getNextBatch()) {
      // Only a storage failure rejects. Resending an entry that the server has stored is harmless.
      await this.sendBatch(batch).catch(() => this.postponeEntries(batch));
    }
    this.isFlushing = false;
    if (this.isActive) {
      this.scheduleRetry();
      this.options.onFlushEnd({ hasFailures: this.failedIds.size > 0 });
    }
  }

  private getNextBatch(): QueuedEntry[] {
    if (!this.isActive || !onlineManager.isOnline()) {
      return [];
    }
    const { entries } = this.syncQueue.getState();
    return entries
      .filter(({ id, status }) => status === 'queued' && !this.failedIds.has(id))
      .slice(0, BATCH_SIZE);
  }

  private async sendBatch(batch: QueuedEntry[]): Promise<void> {
    const confirmations = await Promise.all(batch.map((entry) => this.sendEntry(entry)));
    const confirmedEntries = batch.filter((_entry, index) => confirmations[index]);
    if (confirmedEntries.length > 0) {
      await this.syncQueue.confirmEntries(confirmedEntries);
    }
  }

  /** Returns whether the server confirmed `entry`. */
  private async sendEntry(entry: QueuedEntry): Promise<boolean> {
    try {
      await this.options.postEntry(entry);
      return true;
    } catch (error) {
      await this.handleFailure(entry, error);
      return false;
    }
  }

  private async handleFailure(entry: QueuedEntry, error: unknown): Promise<void> {
    if (hasStatus(error, REFUSAL_STATUSES)) {
      await this.syncQueue.saveEntry({ ...entry, status: 'refused', refusal: getRefusal(error) });
    } else if (hasStatus(error, FACILITY_WIDE_STATUSES)) {
      const { entries } = this.syncQueue.getState();
      this.postponeEntries(entries.filter(({ facilityId }) => facilityId === entry.facilityId));
    } else {
      this.postponeEntries([entry]);
    }
  }

  private postponeEntries(entries: QueuedEntry[]): void {
    entries.forEach(({ id }) => this.failedIds.add(id));
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.failedIds.size === 0) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    this.retryTimer = setTimeout(() => void this.retryEntries(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

function hasStatus(error: unknown, statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.some((status) => status === error.status);
}

function getRefusal(error: ApiError): Refusal {
  // A reverse proxy's 413 has no error code.
  if (error.status === 413) {
    return { code: 'body_too_large', params: error.params };
  }
  return error.fieldErrors[0] ?? { code: error.code, params: error.params };
}
