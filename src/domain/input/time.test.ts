import * as fc from "fast-check";
import { toClockTime } from "../times";
import {
  editTimeInput,
  parseTimeInput,
  parseTimeRangeInput,
  resolveEndMeridiem,
  toTimeInput,
} from "./time";

function parseTimeText(text: string) {
  return parseTimeInput({ text, meridiem: null });
}

test.each([
  ["9", "09:00"],
  ["930", "09:30"],
  ["9.30", "09:30"],
  ["09:30", "09:30"],
  ["0850", "08:50"],
  ["2pm", "14:00"],
  ["2:15 PM", "14:15"],
  ["04:55PM", "16:55"],
  ["14:15", "14:15"],
  ["12", "12:00"],
  ["1", "13:00"],
  ["5:59", "17:59"],
  ["6", "06:00"],
  ["12 a.m.", "00:00"],
  [" 9 30 ", "09:30"],
  ["９：３０", "09:30"],
  ["9:30\u202FAM", "09:30"],
  ["14h15", "14:15"],
  ["09:30:00", "09:30"],
])("reads %j as %s", (text, expected) => {
  expect(parseTimeText(text).value).toBe(expected);
});

test.each([
  ["", "Enter a time, such as 9:30."],
  ["9:5", "Enter a time, such as 9:30."],
  ["25:00", "Hours go up to 23."],
  ["9:60", "Minutes go up to 59."],
  ["14:15 am", "14:15 can't be AM."],
])("rejects %j with its cause", (text, expected) => {
  expect(parseTimeText(text).error).toBe(expected);
});

test("every displayed time parses back to itself", () => {
  fc.assert(
    fc.property(fc.nat(1439).map(toClockTime), fc.boolean(), (time, uses24HourFormat) => {
      expect(parseTimeInput(toTimeInput(time, uses24HourFormat)).value).toBe(time);
    }),
    { numRuns: 1000 },
  );
});

test("any text gives a valid time or an error message", () => {
  const timeLikeText = fc.string({ unit: fc.constantFrom(..."0123456789:. apmh"), maxLength: 8 });
  fc.assert(
    fc.property(fc.oneof(timeLikeText, fc.string({ unit: "binary" })), (text) => {
      const { value, error } = parseTimeText(text);
      expect(value ?? error).toMatch(value ? /^([01]\d|2[0-3]):[0-5]\d$/ : /\.$/);
    }),
    { numRuns: 3000 },
  );
});

test.each(["10:00", "09:59"])("an end of %s is rejected for a start of 10:00", (end) => {
  const input = { start: toTimeInput("10:00", true), end: toTimeInput(end, true) };
  expect(parseTimeRangeInput(input).end.error).toBe("The end must be after the start.");
});

test.each([
  ["5", "6", "18:00"],
  ["9", "10", "10:00"],
  ["10", "9", "09:00"],
])("after a start of %s, an end of %s reads as %s", (start, end, expected) => {
  const input = { start: { text: start, meridiem: null }, end: { text: end, meridiem: null } };
  expect(parseTimeInput(resolveEndMeridiem(input)).value).toBe(expected);
});

test("editing the minutes of 8:00 PM keeps it in the evening", () => {
  const edited = ["8:0", "8:", "8:3", "8:30"].reduce(
    (input, text) => editTimeInput(input, text),
    toTimeInput("20:00", false),
  );
  expect(parseTimeInput(edited).value).toBe("20:30");
});
