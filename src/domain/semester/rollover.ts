import { createArchivedSemester } from "../codes/archive";
import { encodeBackup } from "../codes/backupCode";
import { packSemester } from "../codes/packedSemester";
import type { DateRange } from "../dates";
import { RuleError } from "../errors";
import { createIdGenerator } from "../ids";
import type { AppData } from "../schema";
import { createInitialData } from "./initialData";
import { setSemesterDates, updateProfile } from "./settings";

/** Archives the current semester, unless it has no subjects, and begins an empty one. */
export function startNewSemester(data: AppData, dates: DateRange): AppData {
  const generateId = createIdGenerator(data.archive.map((archived) => archived.id));
  const archive =
    data.subjects.length === 0
      ? data.archive
      : [...data.archive, createArchivedSemester(generateId(), packSemester(data))];
  const emptyData = { ...createInitialData(dates.startDate), profile: data.profile, archive };
  const updated = updateProfile(setSemesterDates(emptyData, dates), {
    lastCatchUpDate: dates.startDate,
    lastCatchUpTime: "00:00",
  });

  if (!encodeBackup(updated)) {
    throw new RuleError(
      `A backup with ${archive.length} archived semesters exceeds the size limit`,
      "Your past semesters would be too large to back up. Delete one of them first.",
    );
  }
  return updated;
}
