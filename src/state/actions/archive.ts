import type { DateRange } from "../../domain/dates";
import type { AppData } from "../../domain/schema";
import { startNewSemester } from "../../domain/semester/rollover";
import type { ActionContext } from "./context";

export interface ArchiveActions {
  restoreBackup(backupData: AppData): void;
  /** Returns false when a rule refused the change. */
  startSemester(dates: DateRange): boolean;
  deletePastSemester(archiveId: string): void;
}

export function createArchiveActions({ commit }: ActionContext): ArchiveActions {
  return {
    restoreBackup: (backupData) =>
      commit(() => backupData, { undoMessage: "Backup restored", isReplacement: true }),
    startSemester: (dates) =>
      commit((data) => startNewSemester(data, dates), {
        undoMessage: "New semester started",
        isReplacement: true,
      }),
    deletePastSemester: (archiveId) =>
      commit((data) => ({ ...data, archive: data.archive.filter(({ id }) => id !== archiveId) }), {
        undoMessage: "Past semester deleted",
      }),
  };
}
