import * as v from "valibot";
import { decodeCode, encodeCode, type DecodeResult } from "./frame";
import { getItemAt } from "./packing";
import {
  CalendarSectionSchema,
  packCalendar,
  packSlots,
  packSubjects,
  SlotsSectionSchema,
  SubjectsSectionSchema,
} from "./sections";
import { SharedTimetableSchema, type SharedSubject, type SharedTimetable } from "./sharedTimetable";

const PayloadSchema = v.strictTuple([
  v.string(),
  SubjectsSectionSchema,
  SlotsSectionSchema,
  v.optional(CalendarSectionSchema),
]);

export function encodeTimetable({ title, subjects, calendar }: SharedTimetable): string {
  const slots = subjects.flatMap((subject, subjectIndex) =>
    subject.slots.map((slot) => ({ subjectIndex, slot })),
  );
  const payload = [title, packSubjects(subjects), packSlots(slots)];
  return encodeCode("timetable", calendar ? [...payload, packCalendar(calendar)] : payload);
}

function parsePayload(payload: unknown): SharedTimetable {
  const [title, identities, slots, calendar = null] = v.parse(PayloadSchema, payload, {
    abortEarly: true,
  });
  const subjects = identities.map((identity): SharedSubject => ({ ...identity, slots: [] }));
  for (const { subjectIndex, slot } of slots) getItemAt(subjects, subjectIndex).slots.push(slot);
  return v.parse(SharedTimetableSchema, { title, subjects, calendar }, { abortEarly: true });
}

export function decodeTimetable(text: string): DecodeResult<SharedTimetable> {
  return decodeCode("timetable", text, parsePayload);
}
