import { hasClassHistory, type Baseline } from "../attendance/baseline";
import { shiftDate, type IsoDate } from "../dates";
import type { AppData, Subject } from "../schema";
import type { DateTime } from "../times";
import { parseTallyInput, type TallyInput } from "./numbers";

/** The state of a form that takes one subject's portal numbers. */
export interface BaselineInput {
  saved: Baseline;
  /** True when the subject has classes that new numbers could count a second time. */
  hasHistory: boolean;
  counts: TallyInput;
  date: IsoDate;
  /** The student asked to change the date of numbers that may themselves be unchanged. */
  isEditingDate: boolean;
  /** The student is fixing the saved numbers, so their date stays as it is. */
  isCorrection: boolean;
}

export function createBaselineInput(
  data: AppData,
  subject: Subject | undefined,
  now: DateTime,
): BaselineInput {
  const { baseAttended = 0, baseHeld = 0, baseAsOf = null } = subject ?? {};
  return {
    saved: { baseAttended, baseHeld, baseAsOf },
    hasHistory: subject !== undefined && hasClassHistory(data, [subject.id], now),
    counts:
      baseHeld === 0
        ? { attended: "", held: "" }
        : { attended: String(baseAttended), held: String(baseHeld) },
    date: shiftDate(now.date, -1),
    isEditingDate: false,
    isCorrection: false,
  };
}

/** True when the form must ask which day the typed numbers run up to. */
export function needsBaselineDate({
  saved,
  hasHistory,
  counts,
  isEditingDate,
}: BaselineInput): boolean {
  const { attended, held } = parseTallyInput(counts);
  const isChanged = attended.value !== saved.baseAttended || held.value !== saved.baseHeld;
  return hasHistory && (isChanged || isEditingDate) && held.value !== 0;
}

/** Null while a count is invalid. */
export function parseBaselineInput(input: BaselineInput): Baseline | null {
  const { attended, held } = parseTallyInput(input.counts);
  if (!attended.isValid || !held.isValid) return null;

  const counts = { baseAttended: attended.value, baseHeld: held.value };
  // An empty baseline covers no class, so it must not hide any session.
  if (held.value === 0) return { ...counts, baseAsOf: null };
  const isRedated = needsBaselineDate(input) && !input.isCorrection;
  return { ...counts, baseAsOf: isRedated ? input.date : input.saved.baseAsOf };
}
