import { buildData, buildSession } from "../../../test/builders";
import { shiftDate } from "../dates";
import { computeWrappedStatistics } from "./statistics";

const STATUS_BY_LETTER = { P: "present", A: "absent", C: "cancelled" };
const LATE = { slotId: "late", start: "15:00", end: "15:50" };

/** One session a week for each letter. */
function buildWeeklySessions(letters: string, overrides = {}) {
  return [...letters].map((letter, week) =>
    buildSession(shiftDate("2027-01-04", 7 * week), STATUS_BY_LETTER[letter], overrides),
  );
}

function listKinds(sessions) {
  return computeWrappedStatistics(buildData({ sessions }), { isFinal: true }).highlights.map(
    ({ kind }) => kind,
  );
}

describe.each([
  ["perfectSemester", "PPPPP", "PPPPPA", []],
  ["narrowMargin", "PPPPPPAA", "PPPPPPPA", []],
  ["comeback", "APPP", "APP", []],
  ["perfectSubject", "PPPPP", "PPPP", []],
  ["perfectWeeks", "PAP", "PAA", []],
  ["streak", "PPPPPCPPPPP", "PPPPPAPPPPP", []],
  ["cancellations", "ACCC", "ACC", []],
  ["earlyClasses", "PPPPA", "PPPAA", buildWeeklySessions("PPPAA", LATE)],
  ["lateClasses", "PPAAA", "PPPAA", buildWeeklySessions("PPPAA", LATE)],
])("%s", (kind, matchingLetters, otherLetters, lateSessions) => {
  test(`is listed for ${matchingLetters}`, () => {
    expect(listKinds([...buildWeeklySessions(matchingLetters), ...lateSessions])).toContain(kind);
  });

  test(`is not listed for ${otherLetters}`, () => {
    expect(listKinds([...buildWeeklySessions(otherLetters), ...lateSessions])).not.toContain(kind);
  });
});

test("an attended extra class is a highlight", () => {
  expect(listKinds(buildWeeklySessions("P", { slotId: null }))).toEqual(["extraClasses"]);
});
