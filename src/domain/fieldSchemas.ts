import * as v from "valibot";
import { LIMITS } from "../constants/limits";
import { isExistingDate, WEEKDAYS } from "./dates";

// Storage, codes and forms all validate with these, so the messages are written for the student.

const TARGET_RANGE_MESSAGE = "Use a target from 1 to 100.";
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

/** Length is in code points, so a character outside the Basic Multilingual Plane counts once. */
function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters.`),
  );
}

export const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));

export const DateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // Within this range, any two dates are close enough for a code's day offsets.
  v.minValue("1970-01-01"),
  v.maxValue("2199-12-31"),
  v.check(isExistingDate),
);

export const TimeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const TimestampSchema = v.pipe(
  v.string(),
  v.check((text) => TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text))),
);

export const OptionalNameSchema = createTextSchema(LIMITS.nameLength);

export const NameSchema = v.pipe(
  OptionalNameSchema,
  v.check((name) => name.trim() !== "", "Enter a name."),
);

export const SubjectCodeSchema = createTextSchema(LIMITS.codeLength);
export const LocationSchema = createTextSchema(LIMITS.locationLength);
export const BatchSchema = createTextSchema(LIMITS.batchLength);
export const ColorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
export const WeekdaySchema = v.picklist(WEEKDAYS);
export const WeeksSchema = v.picklist(["all", "a", "b"]);
export const StatusSchema = v.picklist(["present", "absent", "cancelled"]);
export const WeightSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(LIMITS.weight),
);

/** Only a data URI is accepted, so that showing a restored photo can never make a request. */
export const PhotoSchema = v.pipe(
  v.string(),
  v.startsWith("data:image/"),
  v.maxLength(LIMITS.photoCharacters),
);

export const TargetSchema = v.pipe(
  v.number(),
  v.minValue(1, TARGET_RANGE_MESSAGE),
  v.maxValue(100, TARGET_RANGE_MESSAGE),
  v.check((target) => Math.round(target * 10) / 10 === target, "Use one decimal at most."),
);

export const CountSchema = v.pipe(
  v.number(),
  v.maxValue(LIMITS.baselineCount, `Use a number up to ${LIMITS.baselineCount}.`),
  v.minValue(0),
  v.integer(),
);
