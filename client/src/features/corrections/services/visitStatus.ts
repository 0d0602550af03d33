import { useApiMutation } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

interface BodyByAction {
  'advise-discharge': void;
  'withdraw-discharge-advice': void;
  cancel: Schemas['ReasonRequest'];
  reopen: Schemas['ReopenDischargeRequest'];
  'correct-discharge-type': Schemas['CorrectDischargeTypeRequest'];
}

export function useVisitStatusAction<Action extends keyof BodyByAction>(
  visitId: string,
  action: Action,
) {
  return useApiMutation((api, body: BodyByAction[Action]) =>
    api.post<Schemas['Visit']>(`/visits/${visitId}/${action}`, body),
  );
}
