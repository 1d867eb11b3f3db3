import * as v from "valibot";
import { LIMITS } from "../constants/limits";
import { shiftMonth, type DateRange } from "./dates";
import {
  BatchSchema,
  ColorSchema,
  CountSchema,
  DateSchema,
  IdSchema,
  LocationSchema,
  NameSchema,
  OptionalNameSchema,
  PhotoSchema,
  StatusSchema,
  SubjectCodeSchema,
  TargetSchema,
  TimeSchema,
  TimestampSchema,
  WeekdaySchema,
  WeeksSchema,
  WeightSchema,
} from "./fieldSchemas";

/** Returns the message to show beside the end date, or null when the dates are valid. */
export function getSemesterDatesError({ startDate, endDate }: DateRange): string | null {
  if (endDate <= startDate) return "The last day must be after the first day.";
  if (endDate > shiftMonth(startDate, LIMITS.semesterMonths)) {
    return `A semester can last at most ${LIMITS.semesterMonths} months.`;
  }
  return null;
}

export const ProfileSchema = v.object({
  id: IdSchema,
  /** Empty until setup is complete. */
  name: OptionalNameSchema,
  photoUri: v.nullable(PhotoSchema),
  theme: v.picklist(["dark", "light"]),
  defaultTarget: TargetSchema,
  reminderEnabled: v.boolean(),
  reminderTime: TimeSchema,
  lastCatchUpDate: DateSchema,
  lastCatchUpTime: v.optional(TimeSchema, "00:00"),
});

export const SemesterSchema = v.config(
  v.pipe(
    v.object({
      id: IdSchema,
      startDate: DateSchema,
      endDate: DateSchema,
      wrappedSeenAt: v.nullable(TimestampSchema),
      batch: v.optional(BatchSchema, ""),
      title: v.optional(OptionalNameSchema, ""),
    }),
    v.check((semester) => getSemesterDatesError(semester) === null),
  ),
  // Date arithmetic throws on a malformed date, so the check must not run after an issue.
  { abortPipeEarly: true },
);

export const SubjectSchema = v.pipe(
  v.object({
    id: IdSchema,
    name: NameSchema,
    code: SubjectCodeSchema,
    color: ColorSchema,
    target: v.nullable(TargetSchema),
    baseAttended: CountSchema,
    baseHeld: CountSchema,
    /** The last date that the baseline covers. Sessions up to it are not added again. */
    baseAsOf: v.optional(v.nullable(DateSchema), null),
    createdAt: TimestampSchema,
  }),
  v.check((subject) => subject.baseAttended <= subject.baseHeld),
);

export const SlotSchema = v.pipe(
  v.object({
    id: IdSchema,
    subjectId: IdSchema,
    weekday: WeekdaySchema,
    start: TimeSchema,
    end: TimeSchema,
    room: LocationSchema,
    block: LocationSchema,
    /** First and last date on which the slot runs. Null is the semester's own bound. */
    from: v.optional(v.nullable(DateSchema), null),
    until: v.optional(v.nullable(DateSchema), null),
    weight: v.optional(WeightSchema, 1),
    weeks: v.optional(WeeksSchema, "all"),
    batch: v.optional(BatchSchema, ""),
  }),
  v.check((slot) => slot.start < slot.end),
);

export const SessionSchema = v.pipe(
  v.object({
    id: IdSchema,
    subjectId: IdSchema,
    slotId: v.nullable(IdSchema),
    date: DateSchema,
    start: TimeSchema,
    end: TimeSchema,
    status: StatusSchema,
    isExtra: v.boolean(),
    weight: v.optional(WeightSchema, 1),
    updatedAt: TimestampSchema,
  }),
  v.check((session) => session.start < session.end),
);

export const HolidaySchema = v.object({ id: IdSchema, date: DateSchema, name: NameSchema });

/** `date` follows the timetable of `weekday` instead of its own. */
export const SwapSchema = v.object({ date: DateSchema, weekday: WeekdaySchema });

/** A past semester, in the backup's packed form. It is unpacked only when opened. */
const ArchivedSemesterSchema = v.object({ id: IdSchema, packed: v.string() });

/** An array in which every function of `keyGetters` gives each item a distinct key. */
function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  ...keyGetters: ((item: Item) => string)[]
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.check((items) =>
      keyGetters.every((getKey) => new Set(items.map(getKey)).size === items.length),
    ),
  );
}

export const COLLECTION_SCHEMAS = {
  profile: ProfileSchema,
  semester: SemesterSchema,
  subjects: createListSchema(SubjectSchema, (subject) => subject.id),
  slots: createListSchema(SlotSchema, (slot) => slot.id),
  sessions: createListSchema(
    SessionSchema,
    (session) => session.id,
    (session) => (session.slotId === null ? session.id : `${session.date} ${session.slotId}`),
  ),
  holidays: createListSchema(HolidaySchema, (holiday) => holiday.date),
  swaps: createListSchema(SwapSchema, (swap) => swap.date),
  archive: createListSchema(ArchivedSemesterSchema, (archived) => archived.id),
};

export const AppDataSchema = v.object(COLLECTION_SCHEMAS);

export type Profile = v.InferOutput<typeof ProfileSchema>;
export type Semester = v.InferOutput<typeof SemesterSchema>;
export type Subject = v.InferOutput<typeof SubjectSchema>;
export type Slot = v.InferOutput<typeof SlotSchema>;
export type Session = v.InferOutput<typeof SessionSchema>;
export type Status = Session["status"];
export type Holiday = v.InferOutput<typeof HolidaySchema>;
export type Swap = v.InferOutput<typeof SwapSchema>;
export type ArchivedSemester = v.InferOutput<typeof ArchivedSemesterSchema>;
export type AppData = v.InferOutput<typeof AppDataSchema>;
export type CollectionName = keyof AppData;

export const STATUSES = StatusSchema.options;
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
