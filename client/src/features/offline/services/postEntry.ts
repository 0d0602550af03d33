import type { AxiosInstance } from 'axios';

import { ApiError } from '@/shared/api/errors';

import type { QueuedEntry } from './queuedEntry';

const RESOURCE_BY_KIND = { vitals: 'vitals', note: 'notes' };

/** Resolves only if the response is the stored row: a captive portal also answers with 200. */
export async function postEntry(api: AxiosInstance, entry: QueuedEntry): Promise<void> {
  const url = `/visits/${entry.visit.id}/${RESOURCE_BY_KIND[entry.kind]}`;
  const { data: storedRow } = await api.post<{ id?: string } | null>(url, entry.body);
  if (storedRow?.id !== entry.id) {
    throw new ApiError('server_unreachable');
  }
}
