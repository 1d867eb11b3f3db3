import type { AppData, Slot } from "../schema";
import { getSubject } from "../subjects/lookup";
import type { DateTime } from "../times";
import { attachMatchingSessions } from "./attachSessions";
import { setStudentBatch } from "./batches";
import { isOpenSlot } from "./schedule";
import {
  addSlot,
  deleteSlot,
  editSlot,
  getSlotFields,
  type EditScope,
  type SlotFields,
} from "./slotEdits";

/** A weekly class as a form holds it before saving. `savedSlot` is the slot that it edits. */
export interface SlotDraft extends SlotFields {
  savedSlot?: Slot;
  scope?: EditScope;
}

export interface SlotChanges {
  drafts: readonly SlotDraft[];
  deletedSlots: readonly Slot[];
  studentBatch: string;
}

export function createSlotDraft(slot: Slot): SlotDraft {
  return { ...getSlotFields(slot), savedSlot: slot };
}

export function listOpenSlots(data: AppData, subjectId: string | undefined): Slot[] {
  return data.slots.filter((slot) => slot.subjectId === subjectId && isOpenSlot(slot));
}

export function applySlotChanges(
  data: AppData,
  subjectId: string,
  changes: SlotChanges,
  now: DateTime,
): AppData {
  let updated = changes.deletedSlots.reduce(deleteSlot, data);
  for (const draft of changes.drafts) {
    updated = draft.savedSlot
      ? editSlot(updated, draft.savedSlot, draft, draft.scope ?? "future", now)
      : addSlot(updated, subjectId, draft, now.date);
  }
  return attachMatchingSessions(data, setStudentBatch(updated, changes.studentBatch, now.date));
}

export interface NamedSlot extends SlotFields {
  /** Undefined for a subject that is not saved yet. */
  subjectId: string | undefined;
  subjectName: string;
}

export function listNamedSlots(data: AppData): (Slot & NamedSlot)[] {
  return data.slots
    .filter(isOpenSlot)
    .map((slot) => ({ ...slot, subjectName: getSubject(data, slot.subjectId).name }));
}
