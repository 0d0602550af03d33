import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useDevice } from '@/shared/device/DeviceContext';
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

/** A GET request that refetches only while its screen has focus. */
export function useApiQuery<Body, Data = Body>({
  url,
  params,
  ...queryOptions
}: GetRequest & QueryOptions<Body, Data>) {
  const { api } = useSession();
  return useQuery({
    queryFn: async () => (await api.get<Body>(url, { params })).data,
    subscribed: useIsFocused(),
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
    subscribed: useIsFocused(),
  });
}

export function useApiMutation<Variables = void, Body = unknown>(
  sendRequest: (api: AxiosInstance, variables: Variables) => Promise<AxiosResponse<Body>>,
) {
  const { api } = useSession();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(api, variables)).data,
  });
}

/** The `id` of the row that a form creates. It stays the same across retries. */
export function useClientId(): string {
  const [id] = useState(useDevice().generateUuid);
  return id;
}

function getPageRows<Row>(page: Page<Row>): Row[] {
  return page.results;
}

function flattenPages<Row>({ pages }: { pages: Page<Row>[] }): Row[] {
  return pages.flatMap(getPageRows);
}
