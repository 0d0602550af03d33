import { hashKey, partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

const MIN_INTERVAL_MS = 5000;
const MAX_JITTER_MS = 1000;

/** The prefix of every query key. */
export const ALL_QUERIES: QueryKey = [];

/** Batches the refetches that events cause. Only the focused screen has active queries. */
export class RefetchScheduler {
  private readonly pendingKeys = new Map<string, QueryKey>();
  /** Defined from the start of the jitter until MIN_INTERVAL_MS after the refetch. */
  private timer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly queryClient: QueryClient) {}

  scheduleRefetch(queryKey: QueryKey): void {
    // A screen that gains focus before the batch runs must not show its cached data as current.
    void this.queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    this.pendingKeys.set(hashKey(queryKey), queryKey);
    this.scheduleBatch();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private scheduleBatch(): void {
    if (this.timer === undefined && this.pendingKeys.size > 0) {
      this.timer = setTimeout(() => this.runBatch(), Math.random() * MAX_JITTER_MS);
    }
  }

  private async runBatch(): Promise<void> {
    const prefixes = [...this.pendingKeys.values()];
    this.pendingKeys.clear();
    // Without the wait, each batch on a slow network would cancel the requests of the last one.
    await this.queryClient.invalidateQueries({
      predicate: ({ queryKey }) => prefixes.some((prefix) => partialMatchKey(queryKey, prefix)),
    });
    if (!this.isStopped) {
      this.timer = setTimeout(() => {
        this.timer = undefined;
        this.scheduleBatch();
      }, MIN_INTERVAL_MS);
    }
  }
}
