import { formatTimeRange } from "./timeText";

test.each([
  ["09:00", "09:50", true, "09:00–09:50"],
  ["09:00", "09:50", false, "9:00–9:50 AM"],
  ["11:30", "12:20", false, "11:30 AM–12:20 PM"],
  ["00:05", "01:00", false, "12:05–1:00 AM"],
])("%s to %s with uses24HourFormat %s reads %s", (start, end, uses24HourFormat, expected) => {
  expect(formatTimeRange({ start, end }, uses24HourFormat)).toBe(expected);
});
