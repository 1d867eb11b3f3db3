import { useState } from "react";

export interface DraftState<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  hasEdits: boolean;
}

/** The unsaved values of a form. `initialDraft` is read once and must be serialisable as JSON. */
export function useDraft<Draft extends object>(
  initialDraft: Draft | (() => Draft),
): DraftState<Draft> {
  const [draft, setDraft] = useState(initialDraft);
  const [initialJson] = useState(() => JSON.stringify(draft));
  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    hasEdits: JSON.stringify(draft) !== initialJson,
  };
}
