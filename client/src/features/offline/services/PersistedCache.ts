import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import type { StorageCipher } from './StorageCipher';
import { getQueryWardId, WARD_CHARTS_RESOURCE } from './wardCharts';

const KEY_PREFIX = 'wardbook.cache.';
const MAX_STORED_BYTES = 1_500_000;
const MAX_WARD_COUNT = 3;
const MIN_WRITE_INTERVAL_MS = 250;

// Without these no screen opens, or no ward can be chosen.
const ESSENTIAL_RESOURCES: unknown[] = ['facility', 'wards'];
/** The first parts of the query keys that are stored. */
export const PERSISTED_RESOURCES: unknown[] = [
  ...ESSENTIAL_RESOURCES,
  WARD_CHARTS_RESOURCE,
  'beds',
  'dashboard',
  'ot_cases',
  'staff',
  'transfers',
  'visits',
];

type StoredQuery = DehydratedState['queries'][number];

export function shouldPersistQuery({ queryKey, state }: Query): boolean {
  // A query whose refetch failed has the error status, but its data is what offline screens show.
  return PERSISTED_RESOURCES.includes(queryKey[0]) && state.data !== undefined;
}

export async function erasePersistedCaches(keptKey?: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys) {
    if (key.startsWith(KEY_PREFIX) && key !== keptKey) {
      await AsyncStorage.removeItem(key);
    }
  }
}

/**
 * The stored cache of one user in one facility: a line with the app's version, then one line of
 * ciphertext per query, so that a write encrypts only the queries that have changed.
 */
export class PersistedCache {
  readonly persister: Persister;
  private isWritable = false;
  private storedText?: string;
  private readonly encryptedQueries = new Map<string, { updatedAt: number; line: string }>();

  constructor(
    private readonly cipher: StorageCipher,
    cacheId: string,
  ) {
    this.persister = createAsyncStoragePersister({
      key: KEY_PREFIX + cacheId,
      throttleTime: MIN_WRITE_INTERVAL_MS,
      storage: { ...AsyncStorage, setItem: (key, text) => this.writeText(key, text) },
      serialize: (client) => this.serializeClient(client),
      deserialize: (text) => this.deserializeClient(text),
    });
  }

  /** Returns the function that disables writes, so that none follows the erasure at sign-out. */
  enableWrites(): () => void {
    this.isWritable = true;
    return () => {
      this.isWritable = false;
    };
  }

  private async writeText(key: string, text: string): Promise<void> {
    // A facility that was opened offline has no queries, and must not displace one that has.
    const hasQueries = text.includes('\n');
    if (this.isWritable && hasQueries && text !== this.storedText) {
      await AsyncStorage.setItem(key, text);
      this.storedText = text;
      await erasePersistedCaches(key);
    }
  }

  private async serializeClient({ buster, clientState }: PersistedClient): Promise<string> {
    let text = buster;
    for (const query of prioritizeQueries(clientState.queries)) {
      const line = await this.encryptQuery(query);
      if (text.length + line.length < MAX_STORED_BYTES) {
        text += `\n${line}`;
      }
    }
    return text;
  }

  private async deserializeClient(text: string): Promise<PersistedClient> {
    const [buster = '', ...lines] = text.split('\n');
    const queries = await Promise.all(
      lines.map((line) => this.cipher.decryptJson<StoredQuery>(line)),
    );
    // The session limits the cache's age. A stored timestamp would depend on the phone's clock.
    return { buster, timestamp: Date.now(), clientState: { queries, mutations: [] } };
  }

  private async encryptQuery({ queryHash, queryKey, state }: StoredQuery): Promise<string> {
    const encryptedQuery = this.encryptedQueries.get(queryHash);
    if (encryptedQuery?.updatedAt === state.dataUpdatedAt) {
      return encryptedQuery.line;
    }
    const line = await this.cipher.encryptJson({
      queryHash,
      queryKey,
      state: { ...state, status: 'success', error: null, isInvalidated: true },
    });
    this.encryptedQueries.set(queryHash, { updatedAt: state.dataUpdatedAt, line });
    return line;
  }
}

/** Orders by need: the essentials, the most recent wards, then the other lists, latest first. */
function prioritizeQueries(queries: StoredQuery[]): StoredQuery[] {
  const latestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const wardCharts = latestFirst.filter(({ queryKey }) => queryKey[0] === WARD_CHARTS_RESOURCE);
  const lists = latestFirst.filter((query) => !wardCharts.includes(query));
  const essentials = lists.filter(({ queryKey }) => ESSENTIAL_RESOURCES.includes(queryKey[0]));
  const recentWardQueries = wardCharts.slice(0, MAX_WARD_COUNT).flatMap((charts) => {
    const wardId = getQueryWardId(charts.queryKey);
    return [...lists.filter(({ queryKey }) => getQueryWardId(queryKey) === wardId), charts];
  });
  return [...new Set([...essentials, ...recentWardQueries, ...lists])];
}
