import { useId, useState } from 'react';

import {
  useApiCreation,
  useApiEdit,
  useApiMutation,
  useApiStateChange,
} from '@/shared/api/mutationHooks';
import { MAX_PAGE_SIZE, useApiList, useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

import type { CompletionValues } from './completionForm';
import { isCompletionStored } from './isCompletionStored';

export type OtCase = Schemas['OtCase'];

/** A request whose number is sent as the text that was typed, which the server parses. */
type WithText<Request, Key extends keyof Request> = Omit<Request, Key> & Record<Key, string>;

type BookingRequest = WithText<Schemas['BookOtCaseRequest'], 'duration_minutes'>;

export type CompletionRequest = Omit<Schemas['CompleteOtCaseRequest'], 'charge_items'> & {
  charge_items: CompletionValues['charge_items'];
};

function useOtCases(filters: object) {
  return useApiList<OtCase>({
    queryKey: ['ot_cases', 'list', filters],
    url: '/ot-cases',
    params: { ...filters, limit: MAX_PAGE_SIZE },
  });
}

export function useOtCasesOfDay(date: string) {
  return useOtCases({ date });
}

/** The requested, scheduled and in-progress cases of all days, in slot order. */
export function useOpenOtCases() {
  return useOtCases({ is_open: true });
}

export function useOtCase(otCaseId: string) {
  return useApiQuery<OtCase>({
    queryKey: ['ot_cases', 'case', otCaseId],
    url: `/ot-cases/${otCaseId}`,
  });
}

/**
 * Without `ended_at` the server prices the room up to now. The first such time is kept as
 * `defaultEndedAt`, so the time spent on writing the notes is not billed.
 */
export function useRoomCharge(
  otCaseId: string,
  times: { started_at: string | null; ended_at: string | null },
) {
  const [defaultEndedAt, setDefaultEndedAt] = useState<string>();
  const query = useApiQuery<Schemas['OtRoomCharge']>({
    queryKey: ['ot_room_charge', useId(), times],
    url: `/ot-cases/${otCaseId}/room-charge`,
    params: { ...times, ended_at: times.ended_at ?? defaultEndedAt },
    staleTime: 'static',
    gcTime: 0,
  });
  if (query.data && !times.ended_at && !defaultEndedAt) {
    setDefaultEndedAt(query.data.ended_at);
  }
  return { roomChargeQuery: query, defaultEndedAt };
}

export function useBookOtCase() {
  return useApiCreation<BookingRequest, OtCase>('/ot-cases', {
    isRevoked: (otCase) => otCase.status === 'cancelled',
  });
}

export function useUpdateOtCase(otCase: OtCase) {
  return useApiEdit<Schemas['PatchedUpdateOtCaseRequest'], OtCase>(
    `/ot-cases/${otCase.id}`,
    otCase,
  );
}

export function useScheduleOtCase(otCaseId: string) {
  return useApiMutation(
    (api, body: WithText<Schemas['ScheduleOtCaseRequest'], 'duration_minutes'>) =>
      api.post<OtCase>(`/ot-cases/${otCaseId}/schedule`, body),
  );
}

export function useStartOtCase(otCaseId: string) {
  return useApiStateChange<void, OtCase>({
    rowUrl: `/ot-cases/${otCaseId}`,
    action: 'start',
    isApplied: (otCase) => otCase.status === 'in_progress',
  });
}

export function useCompleteOtCase(otCaseId: string) {
  return useApiStateChange<CompletionRequest, OtCase>({
    rowUrl: `/ot-cases/${otCaseId}`,
    action: 'complete',
    isApplied: isCompletionStored,
  });
}

export function useCancelOtCase(otCaseId: string) {
  return useApiStateChange<Schemas['ReasonRequest'], OtCase>({
    rowUrl: `/ot-cases/${otCaseId}`,
    action: 'cancel',
    isApplied: (otCase, { reason }) => otCase.cancel_reason === reason,
  });
}
