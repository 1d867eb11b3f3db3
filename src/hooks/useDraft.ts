import { useState } from "react";

export interface DraftState<Draft> {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  hasEdits: boolean;
}

/** The unsaved values of a form. `initialDraft` is read once and must be serialisable as JSON. */
export function useDraft<Draft extends object>(initialDraft: Draft): DraftState<Draft> {
  const [initialJson] = useState(() => JSON.stringify(initialDraft));
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    hasEdits: JSON.stringify(draft) !== initialJson,
  };
}
