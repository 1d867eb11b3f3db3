import type { IsoDate, Weekday } from "../dates";
import { BatchSchema, LocationSchema } from "../fieldSchemas";
import type { SlotFields } from "../schedule/slotEdits";
import type { ParseResult } from "./parseResult";
import { parseText } from "./text";
import { parseTimeRangeInput, type TimeRangeInput } from "./time";

/** The state of the form for a weekly class, which can describe several weekdays at once. */
export interface SlotInput extends Omit<SlotFields, "weekday" | "start" | "end"> {
  weekdays: Weekday[];
  times: TimeRangeInput;
}

export interface ParsedSlotInput {
  /** One for each weekday. Empty while any field is invalid. */
  slots: SlotFields[];
  errors: Partial<Record<"weekdays" | "room" | "block" | "batch", string>>;
}

/** Labels are compared exactly, so "b 2" and "B2" are both stored as "B2". */
export function parseBatch(text: string): ParseResult<string> {
  return parseText(BatchSchema, text.replace(/\s/g, "").toUpperCase());
}

/** The room and block that a new class takes from the subject's previous one. */
export function getCarriedLocation(
  previousSlot: SlotFields | undefined,
): Pick<SlotFields, "room" | "block"> {
  return { room: previousSlot?.room ?? "", block: previousSlot?.block ?? "" };
}

export function createSlotInput(
  timing: Pick<SlotInput, "weekdays" | "times">,
  previousSlot: SlotFields | undefined,
  today: IsoDate,
): SlotInput {
  return {
    ...timing,
    ...getCarriedLocation(previousSlot),
    weight: 1,
    weeks: "all",
    batch: "",
    from: today,
  };
}

export function parseSlotInput({
  weekdays,
  times,
  weight,
  weeks,
  from,
  ...texts
}: SlotInput): ParsedSlotInput {
  const { start, end } = parseTimeRangeInput(times);
  const room = parseText(LocationSchema, texts.room);
  const block = parseText(LocationSchema, texts.block);
  const batch = parseBatch(texts.batch);
  const errors = {
    weekdays: weekdays.length === 0 ? "Choose a day." : undefined,
    room: room.error,
    block: block.error,
    batch: batch.error,
  };
  if (!start.isValid || !end.isValid || !room.isValid || !block.isValid || !batch.isValid) {
    return { slots: [], errors };
  }

  const slots = [...weekdays].sort().map((weekday) => ({
    weekday,
    start: start.value,
    end: end.value,
    room: room.value,
    block: block.value,
    batch: batch.value,
    weight,
    weeks,
    from,
  }));
  return { slots, errors };
}
