import { buildNow } from "../../test/builders";
import { formatCountdown, formatGreeting, formatTimeUntil } from "./todayText";

test.each([
  ["2027-01-01", "Starts in 3 days"],
  ["2027-03-10", "51 days left"],
  ["2027-04-29", "1 day left"],
  ["2027-04-30", "Last day"],
  ["2027-05-01", "Ended"],
])("the countdown on %s reads %s", (today, expected) => {
  expect(formatCountdown({ startDate: "2027-01-04", endDate: "2027-04-30" }, today)).toBe(expected);
});

test.each([
  ["2027-03-10", "09:48", "in 12 min"],
  ["2027-03-10", "07:55", "in 2 h 5 min"],
  ["2027-03-10", "10:00", "Now, until 10:50"],
  ["2027-03-09", "23:59", "Tomorrow"],
  ["2027-03-06", "12:00", "Wed 10 March"],
])("on %s at %s, a class on 10 March at 10:00 reads %s", (date, time, expected) => {
  const occurrence = { date: "2027-03-10", start: "10:00", end: "10:50" };
  expect(formatTimeUntil(occurrence, buildNow(date, time), String)).toBe(expected);
});

test("the greeting skips initials", () => {
  expect(formatGreeting("K. S. Asha Nair", "08:00")).toBe("Morning, Asha");
});
