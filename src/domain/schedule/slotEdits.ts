import { memoizeByReference, removeDuplicates, updateById } from "../collections";
import { getLatestDate, shiftDate, type IsoDate } from "../dates";
import { createIdGenerator } from "../ids";
import type { AppData, Session, Slot } from "../schema";
import { rewindCatchUp } from "../semester/settings";
import type { DateTime } from "../times";
import {
  getEffectiveDate,
  getLastSessionDate,
  getMinimumFrom,
  hasSlotHistory,
  listPredecessors,
  skipEndedToday,
} from "./slotHistory";

export type SlotFields = Omit<Slot, "id" | "subjectId" | "until">;

/** "future" ends the slot and starts a new one; "always" corrects it and its sessions in place. */
export type EditScope = "future" | "always";

export function getSlotFields(slot: SlotFields): SlotFields {
  const { weekday, start, end, room, block, from, weight, weeks, batch } = slot;
  return { weekday, start, end, room, block, from, weight, weeks, batch };
}

export function patchSlot(data: AppData, slotId: string, changes: Partial<Slot>): AppData {
  return { ...data, slots: updateById(data.slots, slotId, changes) };
}

function removeSlot(data: AppData, slotId: string): AppData {
  return { ...data, slots: data.slots.filter((slot) => slot.id !== slotId) };
}

function clampFrom(from: IsoDate | null, minimumFrom: IsoDate | null): IsoDate | null {
  return minimumFrom === null ? from : getLatestDate(minimumFrom, from);
}

function rewindIfBackdated(
  data: AppData,
  from: IsoDate | null,
  previousFrom: IsoDate | null,
): AppData {
  const { startDate } = data.semester;
  const firstDate = from ?? startDate;
  return firstDate < (previousFrom ?? startDate) ? rewindCatchUp(data, firstDate) : data;
}

const listReferencedSlotIds = memoizeByReference((sessions: Session[]) =>
  removeDuplicates(sessions.map((session) => session.slotId)),
);

export function addSlot(
  data: AppData,
  subjectId: string,
  fields: SlotFields,
  today: IsoDate,
): AppData {
  // Sessions can outlive their slot after data recovery, and must not attach to a new one.
  const generateId = createIdGenerator([
    ...data.slots.map((slot) => slot.id),
    ...listReferencedSlotIds(data.sessions),
  ]);
  const from = clampFrom(fields.from, getMinimumFrom(data, { ...fields, subjectId }));
  const slot = { id: generateId(), subjectId, ...getSlotFields(fields), from, until: null };
  return rewindIfBackdated({ ...data, slots: [...data.slots, slot] }, from, today);
}

/** Stops the slot before `requestedDate`, or after its last session. One that never ran is removed. */
export function endSlot(data: AppData, slot: Slot, requestedDate: IsoDate): AppData {
  const effectiveDate = getEffectiveDate(data, [slot], requestedDate);
  return hasSlotHistory(data, slot, effectiveDate)
    ? patchSlot(data, slot.id, { until: shiftDate(effectiveDate, -1) })
    : removeSlot(data, slot.id);
}

/** Takes the slot off the timetable. Its sessions stay, and it expects no class after the last. */
export function deleteSlot(data: AppData, slot: Slot): AppData {
  const until = getLastSessionDate(data, [slot]);
  if (until !== null) return patchSlot(data, slot.id, { until });

  const updated = removeSlot(data, slot.id);
  // The class's last session, if it has one, belongs to the version that this slot replaced.
  const [predecessor, ...otherCandidates] = listPredecessors(updated, slot);
  return predecessor && otherCandidates.length === 0 ? deleteSlot(updated, predecessor) : updated;
}

/** The scopes that the student chooses between. Empty when the edit cannot affect the past. */
export function getEditScopes(
  data: AppData,
  slot: Slot,
  fields: SlotFields,
  today: IsoDate,
): EditScope[] {
  const isChanged = (key: keyof SlotFields): boolean => slot[key] !== fields[key];
  if (!hasSlotHistory(data, slot, today)) return [];
  if (isChanged("weekday") || isChanged("weeks") || isChanged("batch")) return ["future"];
  if (isChanged("start") || isChanged("end") || isChanged("weight")) return ["future", "always"];
  return [];
}

/** The first date on which `fields` can take the place of `slot`, from `requestedDate` on. */
export function getChangeDate(
  data: AppData,
  slot: Slot,
  fields: SlotFields,
  now: DateTime,
  requestedDate = now.date,
): IsoDate {
  const effectiveDate = getEffectiveDate(data, [slot], getLatestDate(requestedDate, fields.from));
  return skipEndedToday(data, effectiveDate, [slot, fields], now);
}

/** Ends `slot` and starts one with `fields` on their change date. */
export function replaceSlot(
  data: AppData,
  slot: Slot,
  fields: SlotFields,
  now: DateTime,
  requestedDate = now.date,
): AppData {
  const from = getChangeDate(data, slot, fields, now, requestedDate);
  return addSlot(endSlot(data, slot, from), slot.subjectId, { ...fields, from }, now.date);
}

function correctSessions(
  data: AppData,
  slotId: string,
  fields: SlotFields,
  now: DateTime,
): AppData {
  const { start, end, weight } = fields;
  const sessions = data.sessions.map((session) =>
    session.slotId === slotId
      ? { ...session, start, end, weight, updatedAt: now.timestamp }
      : session,
  );
  return { ...data, sessions };
}

/** `scope` applies only where `getEditScopes` offers it; otherwise the past is left as it was. */
export function editSlot(
  data: AppData,
  slot: Slot,
  fields: SlotFields,
  scope: EditScope,
  now: DateTime,
): AppData {
  const scopes = getEditScopes(data, slot, fields, now.date);
  const isCorrection = scope === "always" && scopes.includes("always");

  if (scopes.length > 0 && !isCorrection) return replaceSlot(data, slot, fields, now);

  const from =
    fields.from === slot.from ? slot.from : clampFrom(fields.from, getMinimumFrom(data, slot));
  const patched = patchSlot(data, slot.id, { ...getSlotFields(fields), from });
  const corrected = isCorrection ? correctSessions(patched, slot.id, fields, now) : patched;
  return rewindIfBackdated(corrected, from, slot.from);
}
