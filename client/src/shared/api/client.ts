import axios, { type AxiosInstance } from 'axios';

import { updateServerOffset } from '@/shared/serverClock';

import { convertAxiosError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  facilityId?: string;
  onError?: (error: ApiError) => void;
}

/** The credentials are fixed per client, so a request can never be sent as a later user. */
export function createApiClient({
  apiUrl,
  token,
  facilityId,
  onError,
}: ApiClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
    headers: { Authorization: token && `Bearer ${token}`, 'X-Facility-Id': facilityId },
  });
  client.interceptors.response.use(
    (response) => {
      updateServerOffset(response.headers.date);
      return response;
    },
    (axiosError) => {
      const error = convertAxiosError(axiosError);
      onError?.(error);
      throw error;
    },
  );
  return client;
}
