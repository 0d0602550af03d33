import { useMutation } from '@tanstack/react-query';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { useRef, useState } from 'react';

import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { ApiError, hasErrorCode } from './errors';

const UNKNOWN_OUTCOME_CODES = ['server_unreachable', 'timeout', 'server_error'];

/**
 * A write. It rejects with `write_unconfirmed` when the server may have stored it.
 * `unconfirmedBodies` holds the bodies of those attempts.
 */
export function useApiWrite<Body, Result>(
  sendWrite: (api: AxiosInstance, body: Body, unconfirmedBodies: Body[]) => Promise<Result>,
) {
  const { api } = useSession();
  const [unconfirmedBodies, setUnconfirmedBodies] = useState<Body[]>([]);

  const mutation = useMutation({
    mutationFn: (body: Body) =>
      sendWrite(api, body, unconfirmedBodies).catch((error: unknown) => {
        if (UNKNOWN_OUTCOME_CODES.some((code) => hasErrorCode(error, code))) {
          setUnconfirmedBodies((bodies) => [...bodies, body]);
          throw new ApiError('write_unconfirmed');
        }
        throw error;
      }),
  });
  return { ...mutation, unconfirmedBodies };
}

/** A write that has the same result when it is repeated, such as an edit. */
export function useApiMutation<Variables = void, Body = unknown>(
  sendRequest: (api: AxiosInstance, variables: Variables) => Promise<AxiosResponse<Body>>,
) {
  return useApiWrite(async (api, variables: Variables) => (await sendRequest(api, variables)).data);
}

/**
 * Patches only the changed fields, which keeps what a colleague saved meanwhile. A field is changed
 * if it differs from the first defined `storedBody`, with which the form opened, or from an
 * unconfirmed attempt, which may have been stored. `wrapChanges` is for fields that the request
 * nests in an object.
 */
export function useApiEdit<Body extends object, Row>(
  url: string,
  storedBody: Body | undefined,
  wrapChanges = (changes: object) => changes,
) {
  const [initialBody, setInitialBody] = useState(storedBody);
  if (storedBody && !initialBody) {
    setInitialBody(storedBody);
  }

  return useApiWrite<Body, Row>(async (api, body, unconfirmedBodies) => {
    const changes = Object.entries(body).filter(([fieldName, value]) =>
      [initialBody, ...unconfirmedBodies].some(
        (other) => other?.[fieldName as keyof Body] !== value,
      ),
    );
    return (await api.patch<Row>(url, wrapChanges(Object.fromEntries(changes)))).data;
  });
}

interface CreationOptions<Body, Row> {
  /** Detects a stored row that a colleague cancelled before the retry. */
  isRevoked?: (row: Row) => boolean;
  /** Bodies with different keys are different rows. Each key gets its own id in place of `id`. */
  getRowKey?: (body: Body) => string | undefined;
}

/** Creates a row at `url`, under an `id` that stays the same across retries. */
export function useApiCreation<Body extends object, Row>(
  url: string,
  { isRevoked, getRowKey }: CreationOptions<Body, Row> = {},
) {
  const { generateUuid } = useDevice();
  const [id] = useState(generateUuid);
  const idsByRowKey = useRef<Record<string, string>>({});

  function getRowId(rowKey: string | undefined): string {
    if (rowKey === undefined) {
      return id;
    }
    idsByRowKey.current[rowKey] ??= generateUuid();
    return idsByRowKey.current[rowKey];
  }

  const mutation = useApiWrite<Body, Row>(async (api, body, unconfirmedBodies) => {
    const rowKey = getRowKey?.(body);
    const earlierBodies = unconfirmedBodies.filter((other) => getRowKey?.(other) === rowKey);
    const { data: row, status } = await api.post<Row>(url, { ...body, id: getRowId(rowKey) });
    if (isRevoked?.(row)) {
      throw new ApiError('invalid_state', status);
    }
    // With 200 the server returns the row that an earlier request stored, and ignores this body.
    if (status === 200 && listOtherBodies(earlierBodies, body).length > 0) {
      throw new ApiError('earlier_attempt_saved', status);
    }
    return row;
  });
  return { ...mutation, id };
}

interface StateChange<Body, Row> {
  rowUrl: string;
  action: string;
  /** Whether `row` holds everything that the action with `body` would have stored. */
  isApplied: (row: Row, body: Body) => boolean;
  /** For a row that cannot be read at `rowUrl`. */
  fetchRow?: (api: AxiosInstance) => Promise<Row | undefined>;
}

/**
 * Posts to `rowUrl/action`. The server answers `invalid_state` both to a retry of a stored request
 * and after a colleague's conflicting change, so the current row decides whether that is an error.
 */
export function useApiStateChange<Body, Row>({
  rowUrl,
  action,
  isApplied,
  fetchRow = async (api) => (await api.get<Row>(rowUrl)).data,
}: StateChange<Body, Row>) {
  return useApiWrite<Body, Row>(async (api, body, unconfirmedBodies) => {
    try {
      return (await api.post<Row>(`${rowUrl}/${action}`, body)).data;
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_state')) {
        throw error;
      }
      const row = await fetchRow(api);
      const otherBodies = listOtherBodies(unconfirmedBodies, body);
      if (row && otherBodies.some((otherBody) => isApplied(row, otherBody))) {
        throw new ApiError('earlier_attempt_saved', error.status);
      }
      if (row && isApplied(row, body)) {
        return row;
      }
      throw error;
    }
  });
}

export function listOtherBodies<Body>(bodies: Body[], body: Body): Body[] {
  return bodies.filter((otherBody) => JSON.stringify(otherBody) !== JSON.stringify(body));
}
