import * as v from "valibot";
import { sortBy } from "../collections";
import { DateSchema, OptionalNameSchema } from "../fieldSchemas";
import { listOpenSlots } from "../schedule/slotDrafts";
import {
  getSemesterDatesError,
  HolidaySchema,
  SlotSchema,
  SubjectSchema,
  SwapSchema,
  type AppData,
} from "../schema";
import { hasUniqueNames } from "../subjects/names";

const SharedSlotSchema = v.pipe(
  v.omit(v.object(SlotSchema.entries), ["id", "subjectId", "from", "until"]),
  v.check((slot) => slot.start < slot.end),
);

const SharedSubjectSchema = v.object({
  name: SubjectSchema.entries.name,
  code: SubjectSchema.entries.code,
  color: SubjectSchema.entries.color,
  slots: v.array(SharedSlotSchema),
});

const SharedCalendarSchema = v.pipe(
  v.object({
    startDate: DateSchema,
    endDate: DateSchema,
    holidays: v.array(v.omit(HolidaySchema, ["id"])),
    swaps: v.array(SwapSchema),
  }),
  v.check((calendar) => getSemesterDatesError(calendar) === null),
);

/** All that a timetable code can hold. It has no field for attendance, targets or the profile. */
export const SharedTimetableSchema = v.object({
  title: OptionalNameSchema,
  subjects: v.pipe(
    v.array(SharedSubjectSchema),
    v.nonEmpty(),
    v.check((subjects) => hasUniqueNames(subjects)),
  ),
  calendar: v.nullable(SharedCalendarSchema),
});

export type SharedSlot = v.InferOutput<typeof SharedSlotSchema>;
export type SharedSubject = v.InferOutput<typeof SharedSubjectSchema>;
export type SharedCalendar = v.InferOutput<typeof SharedCalendarSchema>;
export type SharedTimetable = v.InferOutput<typeof SharedTimetableSchema>;

export interface ShareOptions {
  excludedSubjectIds?: readonly string[];
  includesCalendar?: boolean;
}

function toSharedSlot({
  weekday,
  start,
  end,
  room,
  block,
  weight,
  weeks,
  batch,
}: SharedSlot): SharedSlot {
  return { weekday, start, end, room, block, weight, weeks, batch };
}

export function createSharedCalendar({ semester, holidays, swaps }: AppData): SharedCalendar {
  const { startDate, endDate } = semester;
  return {
    startDate,
    endDate,
    holidays: holidays.map(({ date, name }) => ({ date, name })),
    swaps,
  };
}

export function createSharedTimetable(
  data: AppData,
  { excludedSubjectIds = [], includesCalendar = false }: ShareOptions = {},
): SharedTimetable {
  const subjects = data.subjects
    .filter((subject) => !excludedSubjectIds.includes(subject.id))
    .map(({ id, name, code, color }) => {
      // Sorted, so that the code does not reveal the order in which the slots were edited.
      const slots = sortBy(listOpenSlots(data, id).map(toSharedSlot), (slot) =>
        JSON.stringify(slot),
      );
      return { name, code, color, slots };
    });
  return {
    title: data.semester.title,
    subjects,
    calendar: includesCalendar ? createSharedCalendar(data) : null,
  };
}
