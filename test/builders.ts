import { summarizeSemester } from "../src/domain/attendance/summary";
import type { AppData, Session, Slot, Subject } from "../src/domain/schema";
import { createInitialData } from "../src/domain/semester/initialData";
import { formatFraction } from "../src/utils/attendanceText";

// The test semester runs from Monday 4 January to Friday 30 April 2027.
const TIMESTAMP = "2027-01-04T08:00:00.000Z";

export function buildNow(date: string, time = "12:00") {
  return { date, time, timestamp: `${date}T${time}:00.000Z` };
}

export function buildSubject(overrides: Partial<Subject> = {}): Subject {
  return {
    id: "os",
    name: "Operating Systems",
    code: "OS",
    color: "#B49BFF",
    target: null,
    baseAttended: 0,
    baseHeld: 0,
    baseAsOf: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default, Mondays from 09:00 to 09:50. */
export function buildSlot(overrides: Partial<Slot> = {}): Slot {
  return {
    id: "mon",
    subjectId: "os",
    weekday: 1,
    start: "09:00",
    end: "09:50",
    room: "204",
    block: "C",
    from: null,
    until: null,
    weight: 1,
    weeks: "all",
    batch: "",
    ...overrides,
  };
}

export function buildSession(
  date: string,
  status: Session["status"],
  overrides: Partial<Session> = {},
): Session {
  const { slotId = "mon" } = overrides;
  return {
    id: `${slotId}-${date}`,
    subjectId: "os",
    slotId,
    date,
    start: "09:00",
    end: "09:50",
    status,
    isExtra: slotId === null,
    weight: 1,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default, one subject with no slots or sessions. `profile` and `semester` may be partial. */
export function buildData({ profile = {}, semester = {}, ...collections } = {}): AppData {
  const initial = createInitialData("2027-01-04");
  return {
    ...initial,
    profile: { ...initial.profile, name: "Asha", ...profile },
    semester: { ...initial.semester, endDate: "2027-04-30", ...semester },
    subjects: [buildSubject()],
    ...collections,
  };
}

/** "attended/held" for each subject. */
export function getFractions(data: AppData) {
  return summarizeSemester(data).subjects.map(formatFraction);
}
