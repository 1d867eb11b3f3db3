import type { Occurrence } from "../schedule/occurrences";
import type { AppData } from "../schema";
import { updateProfile } from "../semester/settings";
import { toClockTime, toMinutes, type DateTime } from "../times";
import { listUnmarked } from "./unmarked";

// The cursor is the moment up to which catch-up has asked. As "date time" it compares as a string.

function getCursor({ profile }: AppData): string {
  return `${profile.lastCatchUpDate} ${profile.lastCatchUpTime}`;
}

function getEndMoment({ date, end }: Occurrence, offsetMinutes = 0): string {
  return `${date} ${toClockTime(toMinutes(end) + offsetMinutes)}`;
}

/** The classes for which catch-up opens by itself: those that have ended since it last asked. */
export function listNewUnmarked(data: AppData, now: DateTime): Occurrence[] {
  if (now.date > data.semester.endDate) return [];
  return listUnmarked(data, now, data.profile.lastCatchUpDate).filter(
    (occurrence) => getEndMoment(occurrence) > getCursor(data),
  );
}

/** Moves the cursor past `handled`, but never past a class in `remaining`, and never backwards. */
export function advanceCatchUp(
  data: AppData,
  handled: readonly Occurrence[],
  remaining: readonly Occurrence[],
): AppData {
  const lastHandled = handled
    .map((occurrence) => getEndMoment(occurrence))
    .sort()
    .slice(-1);
  const [cursor] = [
    ...lastHandled,
    ...remaining.map((occurrence) => getEndMoment(occurrence, -1)),
  ].sort();
  if (cursor === undefined || cursor <= getCursor(data)) return data;
  return updateProfile(data, {
    lastCatchUpDate: cursor.slice(0, 10),
    lastCatchUpTime: cursor.slice(11),
  });
}
