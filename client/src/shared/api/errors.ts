import { AxiosError } from 'axios';
import { t } from 'i18next';

import type { Schemas } from './types';

type ErrorParams = Record<string, unknown>;

interface FieldError {
  fieldName: string;
  code: string;
  params: ErrorParams;
}

/** Every rejection of the API client. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status?: number,
    readonly params: ErrorParams = {},
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(`API request failed with code ${code} and status ${status}.`);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function convertAxiosError(error: AxiosError<Partial<Schemas['Error']>>): ApiError {
  if (!error.response) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'server_unreachable');
  }
  // A proxy's error page has none of these keys.
  const { code = 'server_error', params, fields = {} } = error.response.data ?? {};
  const fieldErrors = Object.entries(fields).flatMap(([fieldName, errors]) =>
    errors.map((fieldError) => ({ fieldName, ...fieldError })),
  );
  return new ApiError(code, error.response.status, params, fieldErrors);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function translateErrorCode(code: string, params: ErrorParams = {}): string {
  return t(`errorCodes.${code}`, { replace: params, defaultValue: t('errorCodes.unknown') });
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return translateErrorCode('unknown');
  }
  const { code, params } = error.fieldErrors[0] ?? error;
  return translateErrorCode(code, params);
}
