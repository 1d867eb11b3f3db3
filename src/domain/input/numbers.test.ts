import { parseTallyInput, parseTarget } from "./numbers";

test.each([
  ["75%", 75],
  [" 75 ", 75],
  ["66,7", 66.7],
  ["75.0 %", 75],
  ["７５", 75],
])("reads the target %j", (text, expected) => {
  expect(parseTarget(text).value).toBe(expected);
});

test.each([
  ["", "Enter a percentage, such as 75."],
  ["0.75", "Use a target from 1 to 100."],
  ["101", "Use a target from 1 to 100."],
  ["66.67", "Use one decimal at most."],
])("rejects the target %j with its cause", (text, expected) => {
  expect(parseTarget(text).error).toBe(expected);
});

test.each([
  ["41", "40", "Held can't be less than attended."],
  ["3", "4.5", "Enter a whole number, such as 30."],
  ["3", "-4", "Enter a whole number, such as 30."],
  ["3", "10000", "Use a number up to 9999."],
])("rejects %s attended of %s held with its cause", (attended, held, expected) => {
  expect(parseTallyInput({ attended, held }).held.error).toBe(expected);
});

test("a blank attended count is not read as 0 when held is filled in", () => {
  expect(parseTallyInput({ attended: " ", held: "15" }).attended.error).toBe(
    "Enter how many you attended.",
  );
});
