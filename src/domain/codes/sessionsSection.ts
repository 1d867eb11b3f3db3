import * as v from "valibot";
import { LIMITS } from "../../constants/limits";
import { countDaysBetween, getWeekday, getWeekStart, shiftDate, type IsoDate } from "../dates";
import type { AppData, Session, Slot, Subject } from "../schema";
import {
  createTableSchema,
  DayOffsetSchema,
  getItemAt,
  IndexSchema,
  MinutesSchema,
  toId,
  transposeTable,
} from "./packing";
import { packTimeRange, unpackTimeRange } from "./sections";

// A session that matches its slot is one letter, at its week's index in that slot's string.
// Any other session is a row of a table.

const STATUSES_BY_LETTER = { P: "present", A: "absent", C: "cancelled" } as const;
const LETTERS_BY_STATUS = { present: "P", absent: "A", cancelled: "C" } as const;
const NO_SESSION_LETTER = "-";
const MAX_WEEK_COUNT = 80;

const LetterSchema = v.picklist(["P", "A", "C"]);

export const SessionsSectionSchema = v.strictTuple([
  v.pipe(v.array(v.pipe(v.string(), v.maxLength(MAX_WEEK_COUNT))), v.maxLength(LIMITS.slots)),
  createTableSchema(
    [
      IndexSchema,
      v.nullable(IndexSchema),
      DayOffsetSchema,
      MinutesSchema,
      MinutesSchema,
      v.number(),
      LetterSchema,
    ],
    LIMITS.sessions,
  ),
]);

export type UnpackedSession = Omit<Session, "id" | "updatedAt">;

interface PackedSessions {
  section: unknown;
  /** The sessions in the order in which `unpackSessions` returns them. */
  orderedSessions: Session[];
}

function matchesSlot(session: Session, slot: Slot): boolean {
  return (
    getWeekday(session.date) === slot.weekday &&
    (["subjectId", "start", "end", "weight"] as const).every((key) => session[key] === slot[key])
  );
}

export function packSessions({ semester, subjects, slots, sessions }: AppData): PackedSessions {
  const firstMonday = getWeekStart(semester.startDate);
  // A session can name a slot that data recovery lost. Such ids get indexes past the last slot.
  const slotIds = [
    ...new Set([
      ...slots.map((slot) => slot.id),
      ...sessions.flatMap((session) => session.slotId ?? []),
    ]),
  ];
  const slotIndexes = new Map<string | null, number>(slotIds.map((id, index) => [id, index]));
  const weeksBySlot = slots.map((): (Session | undefined)[] => []);
  const irregularSessions: Session[] = [];

  for (const session of sessions) {
    const slotIndex = slotIndexes.get(session.slotId) ?? -1;
    const slot = slots[slotIndex];
    const weekIndex = Math.floor(countDaysBetween(firstMonday, session.date) / 7);
    if (slot && weekIndex >= 0 && weekIndex < MAX_WEEK_COUNT && matchesSlot(session, slot)) {
      getItemAt(weeksBySlot, slotIndex)[weekIndex] = session;
    } else {
      irregularSessions.push(session);
    }
  }

  const letterStrings = weeksBySlot.map((weeks) =>
    Array.from(weeks, (session) =>
      session ? LETTERS_BY_STATUS[session.status] : NO_SESSION_LETTER,
    ).join(""),
  );
  const rows = irregularSessions.map((session) => [
    subjects.findIndex((subject) => subject.id === session.subjectId),
    slotIndexes.get(session.slotId) ?? null,
    countDaysBetween(semester.startDate, session.date),
    ...packTimeRange(session),
    session.weight,
    LETTERS_BY_STATUS[session.status],
  ]);
  const regularSessions = weeksBySlot.flat().filter((session) => session !== undefined);
  return {
    section: [letterStrings, transposeTable(rows)],
    orderedSessions: [...regularSessions, ...irregularSessions],
  };
}

export function unpackSessions(
  [letterStrings, rows]: v.InferOutput<typeof SessionsSectionSchema>,
  { startDate, subjects, slots }: { startDate: IsoDate; subjects: Subject[]; slots: Slot[] },
): UnpackedSession[] {
  const firstMonday = getWeekStart(startDate);
  const sessions: UnpackedSession[] = [];

  for (const [slotIndex, letters] of letterStrings.entries()) {
    const { id: slotId, subjectId, weekday, start, end, weight } = getItemAt(slots, slotIndex);
    for (const [weekIndex, letter] of [...letters].entries()) {
      if (letter === NO_SESSION_LETTER) continue;
      const date = shiftDate(firstMonday, 7 * weekIndex + weekday - 1);
      const status = STATUSES_BY_LETTER[v.parse(LetterSchema, letter)];
      sessions.push({ subjectId, slotId, date, start, end, weight, status, isExtra: false });
    }
  }

  for (const [subjectIndex, slotIndex, dayOffset, start, duration, weight, letter] of rows) {
    sessions.push({
      subjectId: getItemAt(subjects, subjectIndex).id,
      slotId: slotIndex === null ? null : toId(slotIndex),
      date: shiftDate(startDate, dayOffset),
      ...unpackTimeRange(start, duration),
      weight,
      status: STATUSES_BY_LETTER[letter],
      isExtra: slotIndex === null,
    });
  }
  return sessions;
}
