import { removeDuplicates } from "../collections";
import { getEarliestDate, getLatestDate, shiftDate, type IsoDate } from "../dates";
import type { AppData, Slot } from "../schema";
import { updateSemester } from "../semester/settings";
import { isOpenSlot } from "./schedule";
import { addSlot, patchSlot } from "./slotEdits";
import { getEffectiveDate, getLastSessionDate, hasSlotHistory } from "./slotHistory";

export function listBatches(slots: readonly Pick<Slot, "batch">[]): string[] {
  return removeDuplicates(slots.map((slot) => slot.batch))
    .filter((batch) => batch !== "")
    .sort();
}

/** Splits a slot of the batch being left. Its part before `date` loses the label, and so still runs. */
function splitAtBatchChange(data: AppData, slot: Slot, date: IsoDate): AppData {
  if (!hasSlotHistory(data, slot, date)) return data;
  const ended = patchSlot(data, slot.id, {
    batch: "",
    until: getEarliestDate(shiftDate(date, -1), slot.until),
  });
  return isOpenSlot(slot) ? addSlot(ended, slot.subjectId, { ...slot, from: date }, date) : ended;
}

/**
 * Moves the student to `batch` from `startDate`, or after a subject's last lab if that is later.
 * Before any lab is marked it is a correction, and applies to the past as well.
 */
export function setStudentBatch(data: AppData, batch: string, startDate: IsoDate): AppData {
  if (batch === data.semester.batch) return data;
  const labelledSlots = data.slots.filter((slot) => slot.batch !== "");
  if (getLastSessionDate(data, labelledSlots) === null) return updateSemester(data, { batch });

  let updated = data;
  for (const slot of labelledSlots) {
    const subjectSlots = labelledSlots.filter(({ subjectId }) => subjectId === slot.subjectId);
    const date = getEffectiveDate(data, subjectSlots, startDate);
    if (slot.batch === batch) {
      updated = patchSlot(updated, slot.id, { from: getLatestDate(date, slot.from) });
    }
    if (slot.batch === data.semester.batch) updated = splitAtBatchChange(updated, slot, date);
  }
  return updateSemester(updated, { batch });
}
