import type { SharedTimetable } from "../../domain/codes/sharedTimetable";
import { applyImport, type ImportOptions } from "../../domain/importing/apply";
import { findSubjectByName } from "../../domain/subjects/names";
import type { ActionContext } from "./context";

export interface ImportActions {
  /** Returns the ids of the subjects that it added, or null when a rule refused the import. */
  importTimetable(timetable: SharedTimetable, options: ImportOptions): string[] | null;
}

export function createImportActions({ commit, getState }: ActionContext): ImportActions {
  return {
    importTimetable(timetable, options) {
      const previousSubjects = getState().data.subjects;
      const isAccepted = commit((data, now) => applyImport(data, timetable, options, now), {
        undoMessage: "Timetable imported",
      });
      if (!isAccepted) return null;
      const { subjects } = getState().data;
      return subjects
        .filter(({ name }) => !findSubjectByName(previousSubjects, name))
        .map(({ id }) => id);
    },
  };
}
