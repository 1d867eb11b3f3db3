import { groupBy, memoizeByReference } from "../collections";
import type { AppData, Session, Subject } from "../schema";

const indexSubjectsById = memoizeByReference(
  (subjects: Subject[]) => new Map(subjects.map((subject) => [subject.id, subject])),
);

const indexSessionsBySubject = memoizeByReference((sessions: Session[]) =>
  groupBy(sessions, (session) => session.subjectId),
);

export function getSubjectSessions(data: AppData, subjectId: string): readonly Session[] {
  return indexSessionsBySubject(data.sessions).get(subjectId) ?? [];
}

export function findSubject(data: AppData, subjectId: string): Subject | undefined {
  return indexSubjectsById(data.subjects).get(subjectId);
}

/** For an id read from a slot or session of the same `data`, which always has its subject. */
export function getSubject(data: AppData, subjectId: string): Subject {
  const subject = findSubject(data, subjectId);
  if (!subject) throw new Error(`No subject has id "${subjectId}"`);
  return subject;
}

/** Ids that a slot or session refers to and that no subject has. Empty in valid data. */
export function findMissingSubjectIds(data: AppData): string[] {
  const referencedIds = new Set([...data.slots, ...data.sessions].map((item) => item.subjectId));
  return [...referencedIds].filter((subjectId) => !findSubject(data, subjectId));
}
