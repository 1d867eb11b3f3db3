import type { DateRange, IsoDate } from "../dates";
import { RuleError } from "../errors";
import { getSemesterDatesError, type AppData, type Profile, type Semester } from "../schema";

export function updateProfile(data: AppData, changes: Partial<Profile>): AppData {
  return { ...data, profile: { ...data.profile, ...changes } };
}

export function updateSemester(data: AppData, changes: Partial<Semester>): AppData {
  return { ...data, semester: { ...data.semester, ...changes } };
}

/** Moves the catch-up cursor back to the start of `date`, unless it is already earlier. */
export function rewindCatchUp(data: AppData, date: IsoDate): AppData {
  if (data.profile.lastCatchUpDate < date) return data;
  return updateProfile(data, { lastCatchUpDate: date, lastCatchUpTime: "00:00" });
}

/** Deletes nothing: sessions outside the new dates still count. */
export function setSemesterDates(data: AppData, { startDate, endDate }: DateRange): AppData {
  if (startDate === data.semester.startDate && endDate === data.semester.endDate) return data;
  const error = getSemesterDatesError({ startDate, endDate });
  if (error) throw new RuleError(`Invalid startDate ${startDate} and endDate ${endDate}`, error);

  const updated = updateSemester(data, { startDate, endDate });
  return startDate < data.semester.startDate ? rewindCatchUp(updated, startDate) : updated;
}

export type ProfileSettings = Pick<Profile, "name" | "photoUri" | "defaultTarget"> & DateRange;

export function applyProfileSettings(data: AppData, settings: ProfileSettings): AppData {
  const { name, photoUri, defaultTarget } = settings;
  return updateProfile(setSemesterDates(data, settings), { name, photoUri, defaultTarget });
}
