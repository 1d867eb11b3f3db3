import { LIMITS } from "../constants/limits";
import { RuleError } from "./errors";
import type { AppData } from "./schema";

const CAPACITIES = [
  { collection: "subjects", limit: LIMITS.subjects, unit: "subjects a semester" },
  { collection: "slots", limit: LIMITS.slots, unit: "weekly classes a semester" },
  { collection: "sessions", limit: LIMITS.sessions, unit: "records a semester" },
  { collection: "holidays", limit: LIMITS.calendarEntries, unit: "holidays a semester" },
  { collection: "swaps", limit: LIMITS.calendarEntries, unit: "swapped days a semester" },
  { collection: "archive", limit: LIMITS.archivedSemesters, unit: "past semesters" },
] as const;

/** Throws a RuleError that names the first limit that `data` exceeds. */
export function assertWithinCapacity(data: AppData): void {
  for (const { collection, limit, unit } of CAPACITIES) {
    const { length } = data[collection];
    if (length > limit) {
      throw new RuleError(
        `${collection}.length is ${length}, above the limit of ${limit}`,
        `Leeway holds at most ${limit.toLocaleString("en-US")} ${unit}.`,
      );
    }
  }
}
