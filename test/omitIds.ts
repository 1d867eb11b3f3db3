import { openArchivedSemester } from "../src/domain/codes/archive";
import { sortBy } from "../src/domain/collections";

/** Replaces ids by indexes and sorts the sessions, so that data compares equal to its restored copy. */
export function omitIds(data) {
  const omitId = ({ id, ...fields }) => fields;
  const getSubjectIndex = (id) => data.subjects.findIndex((subject) => subject.id === id);
  const getSlotIndex = (id) => id && data.slots.findIndex((slot) => slot.id === id);
  const sessions = data.sessions.map((session) => ({
    ...omitId(session),
    subjectId: getSubjectIndex(session.subjectId),
    slotId: getSlotIndex(session.slotId),
  }));

  return {
    profile: omitId(data.profile),
    semester: omitId(data.semester),
    subjects: data.subjects.map(omitId),
    slots: data.slots.map((slot) => ({
      ...omitId(slot),
      subjectId: getSubjectIndex(slot.subjectId),
    })),
    sessions: sortBy(sessions, (session) => JSON.stringify(Object.entries(session).sort())),
    holidays: data.holidays.map(omitId),
    swaps: data.swaps,
    archive: data.archive.map((archived) => omitIds(openArchivedSemester(archived, data.profile))),
  };
}
