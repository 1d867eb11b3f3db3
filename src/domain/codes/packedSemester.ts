import * as v from "valibot";
import { LIMITS } from "../../constants/limits";
import { assertWithinCapacity } from "../capacity";
import { countDaysBetween, shiftDate, type IsoDate } from "../dates";
import { AppDataSchema, type AppData, type Profile } from "../schema";
import { MS_PER_MINUTE } from "../times";
import { createTableSchema, DayOffsetSchema, getItemAt, toId, transposeTable } from "./packing";
import {
  CalendarSectionSchema,
  packCalendar,
  packSlots,
  packSubjects,
  SlotsSectionSchema,
  SubjectsSectionSchema,
} from "./sections";
import { packSessions, SessionsSectionSchema, unpackSessions } from "./sessionsSection";
import { createSharedCalendar } from "./sharedTimetable";

const MinuteOffsetSchema = v.pipe(v.number(), v.integer());
const OptionalDayOffsetSchema = v.nullable(DayOffsetSchema);

const ContentSchema = v.strictTuple([
  v.strictTuple([v.string(), v.string(), v.number(), v.nullable(MinuteOffsetSchema)]),
  CalendarSectionSchema,
  SubjectsSectionSchema,
  SlotsSectionSchema,
  createTableSchema(
    [v.nullable(v.number()), v.number(), v.number(), OptionalDayOffsetSchema, MinuteOffsetSchema],
    LIMITS.subjects,
  ),
  createTableSchema([OptionalDayOffsetSchema, OptionalDayOffsetSchema], LIMITS.slots),
  SessionsSectionSchema,
]);

const EditTimesSchema = v.nullable(v.array(MinuteOffsetSchema));

/** Edit times are apart from the content, so that a backup's QR code can leave them out. */
export interface PackedSemester {
  content: unknown;
  editTimes: unknown;
}

/** Minutes since 00:00 UTC on `baseDate`. */
function packTimestamp(timestamp: string, baseDate: IsoDate): number {
  return Math.floor((Date.parse(timestamp) - Date.parse(baseDate)) / MS_PER_MINUTE);
}

function unpackTimestamp(minuteOffset: number, baseDate: IsoDate): string {
  return new Date(Date.parse(baseDate) + minuteOffset * MS_PER_MINUTE).toISOString();
}

/** Of the profile it keeps the default target, which a past semester needs for its own figures. */
export function packSemester(data: AppData): PackedSemester {
  const { subjects, slots } = data;
  const { title, batch, startDate, wrappedSeenAt } = data.semester;
  const packDate = (date: IsoDate | null): number | null =>
    date === null ? null : countDaysBetween(startDate, date);
  const subjectIds = subjects.map((subject) => subject.id);
  const { section, orderedSessions } = packSessions(data);

  const content = [
    [
      title,
      batch,
      data.profile.defaultTarget,
      wrappedSeenAt && packTimestamp(wrappedSeenAt, startDate),
    ],
    packCalendar(createSharedCalendar(data)),
    packSubjects(subjects),
    packSlots(slots.map((slot) => ({ subjectIndex: subjectIds.indexOf(slot.subjectId), slot }))),
    transposeTable(
      subjects.map(({ target, baseAttended, baseHeld, baseAsOf, createdAt }) => [
        target,
        baseAttended,
        baseHeld,
        packDate(baseAsOf),
        packTimestamp(createdAt, startDate),
      ]),
    ),
    transposeTable(slots.map((slot) => [packDate(slot.from), packDate(slot.until)])),
    section,
  ];
  return {
    content,
    editTimes: orderedSessions.map((session) => packTimestamp(session.updatedAt, session.date)),
  };
}

/** Returns validated data with an empty archive, or throws. */
export function unpackSemester(
  packed: PackedSemester,
  profile: Omit<Profile, "defaultTarget">,
): AppData {
  const [header, calendar, identities, indexedSlots, subjectRows, slotRows, sessionsSection] =
    v.parse(ContentSchema, packed.content, { abortEarly: true });
  const editTimes = v.parse(EditTimesSchema, packed.editTimes, { abortEarly: true });
  const [title, batch, defaultTarget, seenOffset] = header;
  const { startDate, endDate } = calendar;
  const unpackDate = (offset: number | null): IsoDate | null =>
    offset === null ? null : shiftDate(startDate, offset);

  const subjects = identities.map((identity, index) => {
    const [target, baseAttended, baseHeld, baseOffset, createdOffset] = getItemAt(
      subjectRows,
      index,
    );
    const createdAt = unpackTimestamp(createdOffset, startDate);
    return {
      id: toId(index),
      ...identity,
      target,
      baseAttended,
      baseHeld,
      baseAsOf: unpackDate(baseOffset),
      createdAt,
    };
  });
  const slots = indexedSlots.map(({ subjectIndex, slot }, index) => {
    const [fromOffset, untilOffset] = getItemAt(slotRows, index);
    const subjectId = getItemAt(subjects, subjectIndex).id;
    return {
      id: toId(index),
      subjectId,
      ...slot,
      from: unpackDate(fromOffset),
      until: unpackDate(untilOffset),
    };
  });
  const sessions = unpackSessions(sessionsSection, { startDate, subjects, slots }).map(
    (session, index) => ({
      id: toId(index),
      ...session,
      updatedAt: unpackTimestamp(editTimes ? getItemAt(editTimes, index) : 0, session.date),
    }),
  );
  const wrappedSeenAt = seenOffset === null ? null : unpackTimestamp(seenOffset, startDate);

  const data: AppData = {
    profile: { ...profile, defaultTarget },
    semester: { id: toId(0), startDate, endDate, title, batch, wrappedSeenAt },
    subjects,
    slots,
    sessions,
    holidays: calendar.holidays.map((holiday, index) => ({ id: toId(index), ...holiday })),
    swaps: calendar.swaps,
    archive: [],
  };
  assertWithinCapacity(data);
  return v.parse(AppDataSchema, data, { abortEarly: true });
}
