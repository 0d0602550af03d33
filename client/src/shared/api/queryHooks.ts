import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSession } from '@/shared/session/SessionProvider';

import type { Page } from './types';

/** The largest `limit` that the server accepts. */
export const MAX_PAGE_SIZE = 500;

interface GetRequest {
  queryKey: QueryKey;
  url: string;
  params?: object;
}

type QueryOptions<Body, Data> = Omit<UseQueryOptions<Body, Error, Data>, 'queryKey' | 'queryFn'>;

/**
 * A GET request that refetches only while its screen has focus. A covered screen stays subscribed,
 * because garbage collection of its data would unmount a half-filled form.
 */
export function useApiQuery<Body, Data = Body>({
  url,
  params,
  enabled = true,
  ...queryOptions
}: GetRequest & QueryOptions<Body, Data>) {
  const { api } = useSession();
  return useQuery({
    queryFn: async () => (await api.get<Body>(url, { params })).data,
    enabled: useIsFocused() && enabled,
    ...queryOptions,
  });
}

/** `useApiQuery` for a list that fits one response. `data` holds its rows. */
export function useApiList<Row>(options: GetRequest & QueryOptions<Page<Row>, Row[]>) {
  return useApiQuery<Page<Row>, Row[]>({ select: getPageRows, ...options });
}

/** A paginated list. `data` holds the rows of all fetched pages. */
export function useApiPages<Row>({ queryKey, url, params }: GetRequest) {
  const { api } = useSession();
  return usePages(
    queryKey,
    async (offset) => (await api.get<Page<Row>>(url, { params: { ...params, offset } })).data,
  );
}

/** `useApiPages` for a list that is not read with GET. */
export function usePages<Row>(
  queryKey: QueryKey,
  fetchPage: (offset: number) => Promise<Page<Row>>,
) {
  return useMergedPages(queryKey, fetchPage, flattenPages<Row>);
}

/** `usePages` for pages that hold more than rows. `data` is the result of `mergePages`. */
export function useMergedPages<Body extends Page<unknown>, Data>(
  queryKey: QueryKey,
  fetchPage: (offset: number) => Promise<Body>,
  mergePages: (data: { pages: Body[] }) => Data,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => fetchPage(offset),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.next ? offset + page.results.length : null),
    select: mergePages,
    enabled: useIsFocused(),
  });
}

function getPageRows<Row>(page: Page<Row>): Row[] {
  return page.results;
}

/** A row inserted between two page requests shifts the offsets, which would repeat a row. */
export function flattenPages<Row>({ pages }: { pages: Page<Row>[] }): Row[] {
  const rows = pages.flatMap(getPageRows);
  return [...new Map(rows.map((row) => [(row as { id?: string }).id ?? row, row])).values()];
}
