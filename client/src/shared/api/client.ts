import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import { updateServerOffset } from '@/shared/serverClock';

import { requestProbe } from './connectivity';
import { ApiError, convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    startTimeMs: number;
  }
}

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

  function rejectRequest(error: ApiError): never {
    if (error.isTransient) {
      requestProbe();
    }
    onError?.(error);
    throw error;
  }

  client.interceptors.request.use((config) => {
    // On Wi-Fi that drops packets, the request would otherwise wait for its timeout.
    if (!onlineManager.isOnline()) {
      throw new ApiError(config.method === 'get' ? 'server_unreachable' : 'needs_connection');
    }
    return { ...config, startTimeMs: Date.now() };
  });
  client.interceptors.response.use(
    (response) => {
      if (isCaptivePortalResponse(response)) {
        rejectRequest(new ApiError('server_unreachable'));
      }
      updateServerOffset(response.headers.date, Date.now() - response.config.startTimeMs);
      return response;
    },
    (error) => rejectRequest(error instanceof ApiError ? error : convertResponseError(error)),
  );
  return client;
}

function convertResponseError(error: AxiosError<object>): ApiError {
  return error.response && isCaptivePortalResponse(error.response)
    ? new ApiError('server_unreachable')
    : convertAxiosError(error);
}

/** A Wi-Fi login page answers in the server's place, with any status and without JSON. */
function isCaptivePortalResponse({ config, data, status }: AxiosResponse): boolean {
  const isReverseProxyError = status === 413 || status >= 500;
  const isJsonExpected = !config.responseType && status !== 204 && !isReverseProxyError;
  return isJsonExpected && typeof data !== 'object';
}
