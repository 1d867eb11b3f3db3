import { SUBJECT_COLORS } from "../../constants/subjectColors";
import { sortBy, updateById } from "../collections";
import { RuleError } from "../errors";
import { createIdGenerator } from "../ids";
import type { AppData, Subject } from "../schema";
import type { DateTime } from "../times";
import { findSubjectByName } from "./names";

export type SubjectFields = Omit<Subject, "id" | "createdAt">;

export const NEW_SUBJECT_DEFAULTS = { target: null, baseAttended: 0, baseHeld: 0, baseAsOf: null };

/** The first of the least used colours. */
export function getNextColor(subjects: readonly Pick<Subject, "color">[]): string {
  const [leastUsed = SUBJECT_COLORS[0]] = sortBy(
    SUBJECT_COLORS,
    ({ hex }) => subjects.filter((subject) => subject.color === hex).length,
  );
  return leastUsed.hex;
}

function assertUniqueName(otherSubjects: readonly Subject[], name: string): void {
  const duplicate = findSubjectByName(otherSubjects, name);
  if (duplicate) {
    throw new RuleError(
      `name "${name}" duplicates the name of subject ${duplicate.id}`,
      `You already have a subject called ${duplicate.name}.`,
    );
  }
}

export function addSubject(
  data: AppData,
  fields: SubjectFields,
  now: DateTime,
): { data: AppData; subjectId: string } {
  assertUniqueName(data.subjects, fields.name);
  const generateId = createIdGenerator(data.subjects.map((subject) => subject.id));
  const subject = { ...fields, id: generateId(), createdAt: now.timestamp };
  return { data: { ...data, subjects: [...data.subjects, subject] }, subjectId: subject.id };
}

export function updateSubject(data: AppData, subjectId: string, fields: SubjectFields): AppData {
  const otherSubjects = data.subjects.filter((subject) => subject.id !== subjectId);
  assertUniqueName(otherSubjects, fields.name);
  return { ...data, subjects: updateById<Subject>(data.subjects, subjectId, fields) };
}

/** Also deletes the subject's slots and sessions. */
export function deleteSubject(data: AppData, subjectId: string): AppData {
  return {
    ...data,
    subjects: data.subjects.filter((subject) => subject.id !== subjectId),
    slots: data.slots.filter((slot) => slot.subjectId !== subjectId),
    sessions: data.sessions.filter((session) => session.subjectId !== subjectId),
  };
}
