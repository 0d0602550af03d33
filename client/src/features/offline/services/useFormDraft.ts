import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDevice } from '@/shared/device/DeviceContext';
import type { FormDraft } from '@/shared/forms/FormDraft';
import { getServerNow } from '@/shared/serverClock';
import { useFacility } from '@/shared/session/FacilityContext';

import type { Draft } from './DraftStore';
import { useOfflineContext } from './OfflineContext';

/**
 * Stores the unsaved values of `form`, and restores those that an ended session or a killed app left
 * behind. Pass the result to `Form`. `draftName` names the form and its record, as in
 * `note/VISIT_ID`; without it nothing is stored. `pinTimes` returns the values to store, with a
 * timestamp in each field whose default of "now" must not move to the time of the restore.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draftName: string | undefined,
  pinTimes: (draft: Draft<Values>) => Values = ({ values }) => values,
): FormDraft {
  const { draftStore } = useOfflineContext();
  const facilityId = useFacility().id;
  const [newId] = useState(useDevice().generateUuid);
  const [initialJson] = useState(() => JSON.stringify(form.getValues()));
  const [restoredDraft, setRestoredDraft] = useState<Draft<Values>>();
  const isClosed = useRef(false);
  const formKey = draftName && `${facilityId}/${draftName}`;
  const id = restoredDraft?.id ?? newId;

  // react-hook-form also notifies without a change, which must not renew a draft's `typedAt`.
  const lastJson = useRef(initialJson);

  const restoreDraft = useEffectEvent((draft: Draft<Values>) => {
    // What was typed while the draft was being read is not overwritten.
    if (lastJson.current !== initialJson) {
      return;
    }
    const values = { ...form.getValues(), ...draft.values };
    lastJson.current = JSON.stringify(values);
    if (lastJson.current === initialJson) {
      // The server already has these values: it stored an edit whose response was lost.
      void draftStore.removeDraft(draft.id);
    } else {
      form.reset(values, { keepDefaultValues: true });
      setRestoredDraft(draft);
    }
  });

  useEffect(() => {
    let isMounted = true;
    if (formKey) {
      void draftStore
        .findDraft<Values>(formKey)
        .then((draft) => isMounted && draft && restoreDraft(draft));
    }
    return () => {
      isMounted = false;
    };
  }, [draftStore, formKey]);

  const storeValues = useEffectEvent((values: Values) => {
    const json = JSON.stringify(values);
    if (!formKey || isClosed.current || json === lastJson.current) {
      return;
    }
    lastJson.current = json;
    if (json === initialJson) {
      void draftStore.removeDraft(id);
      setRestoredDraft(undefined);
    } else {
      const draft = { id, formKey, typedAt: getServerNow().toISOString(), values };
      draftStore.scheduleWrite({ ...draft, values: pinTimes(draft) });
    }
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => storeValues(values),
      }),
    [form],
  );

  useEffect(() => {
    const unlockDraft = draftStore.lockDraft(id);
    return () => {
      void draftStore.flushWrites();
      unlockDraft();
    };
  }, [draftStore, id]);

  function closeDraft() {
    isClosed.current = true;
    void draftStore.removeDraft(id);
  }

  return { id, restoredTypedAt: restoredDraft?.typedAt, closeDraft };
}
