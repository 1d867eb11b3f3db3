import { applySlotChanges, type SlotChanges } from "../../domain/schedule/slotDrafts";
import { deleteSlot } from "../../domain/schedule/slotEdits";
import type { Slot, Subject } from "../../domain/schema";
import {
  addSubject,
  deleteSubject,
  updateSubject,
  type SubjectFields,
} from "../../domain/subjects/subjectEdits";
import type { ActionContext } from "./context";

/** A boolean result is false when a rule refused the change. */
export interface SubjectActions {
  /** Without `subjectId`, adds a new subject. */
  saveSubject(subjectId: string | undefined, fields: SubjectFields, changes: SlotChanges): boolean;
  removeSubject(subject: Subject): void;
  saveSlots(subjectId: string, changes: SlotChanges): boolean;
  removeSlot(slot: Slot): void;
}

export function createSubjectActions({ commit }: ActionContext): SubjectActions {
  return {
    saveSubject: (subjectId, fields, changes) =>
      commit((data, now) => {
        const saved = subjectId
          ? { data: updateSubject(data, subjectId, fields), subjectId }
          : addSubject(data, fields, now);
        return applySlotChanges(saved.data, saved.subjectId, changes, now);
      }),
    removeSubject({ id, name }) {
      commit((data) => deleteSubject(data, id), { undoMessage: `${name} deleted` });
    },
    saveSlots: (subjectId, changes) =>
      commit((data, now) => applySlotChanges(data, subjectId, changes, now)),
    removeSlot(slot) {
      commit((data) => deleteSlot(data, slot), { undoMessage: "Class deleted. Its records stay." });
    },
  };
}
