/** The stored copy of a form's unsaved values. `useFormDraft` creates it. */
export interface FormDraft {
  /** The id to save the values under, so that a draft cannot become two entries. */
  id: string;
  /** Set while the form holds restored values: the ISO timestamp at which they were typed. */
  restoredTypedAt?: string;
  /** Removes the draft for good. Later changes of the form are not stored. */
  closeDraft: () => void;
}
