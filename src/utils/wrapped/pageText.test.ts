import { SAMPLES } from "../../../dev/samples";
import { SAMPLE_NAMES } from "../../../dev/samples/sampleNames";
import { buildData, buildSubject } from "../../../test/builders";
import { computeWrappedStatistics } from "../../domain/wrapped/statistics";
import { getCardText } from "./cardText";
import { formatHours } from "./durationText";
import {
  getBestDayText,
  getHoursText,
  getMostMissedText,
  getOpeningText,
  getPersonaText,
  getTotalText,
} from "./pageText";
import { NOTHING_HIDDEN } from "./privacy";

const TEXT_GETTERS = [
  getOpeningText,
  getTotalText,
  getMostMissedText,
  getBestDayText,
  getHoursText,
  getPersonaText,
  getCardText,
];

function getStoryText(data, privacy = {}, isFinal = true) {
  const statistics = computeWrappedStatistics(data, { isFinal });
  return JSON.stringify(
    TEXT_GETTERS.map((getText) => getText(statistics, { ...NOTHING_HIDDEN, ...privacy })),
  );
}

describe.each(SAMPLE_NAMES.filter((name) => name !== "all-cancelled"))(
  "for the %s sample",
  (name) => {
    const data = SAMPLES[name]("2027-04-27");

    test("no sentence has a missing value or a wrong plural", () => {
      expect(getStoryText(data)).not.toMatch(
        /undefined|NaN|null|(?<![\d.])1 (classes|weeks|subjects)/,
      );
    });

    test("hiding the percentage removes every percentage and the target", () => {
      expect(getStoryText(data, { hidesPercentage: true })).not.toMatch(
        /%|\d+ of \d+|the line|own line/,
      );
    });

    test("hiding the identity removes the name", () => {
      expect(getStoryText(data, { hidesIdentity: true })).not.toContain("Asha");
    });

    test("hiding subjects removes every subject name", () => {
      const text = getStoryText(data, { hidesSubjects: true });
      expect(data.subjects.filter((subject) => text.includes(subject.name))).toEqual([]);
    });
  },
);

test("a Scholar with six subjects under their line is told so", () => {
  const subjectsBelow = [..."abcdef"].map((id) =>
    buildSubject({ id, baseAttended: 7, baseHeld: 10 }),
  );
  const text = getStoryText(
    buildData({ subjects: [...subjectsBelow, buildSubject({ baseAttended: 60, baseHeld: 60 })] }),
  );
  expect(text).toContain("The Scholar");
  expect(text).toContain("6 subjects are under their own line");
});

test("only an unfinished semester says so far", () => {
  const data = SAMPLES.legend("2027-04-27");
  expect(getStoryText(data, {}, false)).toContain("so far");
  expect(getStoryText(data, {}, true)).not.toContain("so far");
});

test("with no absence, the hours in class are shown instead", () => {
  expect(getStoryText(SAMPLES["no-absences"]("2027-04-27"))).toContain("Hours in class");
});

test.each([
  [50, "50 min"],
  [150, "2.5 h"],
  [5700, "95 h"],
])("%i minutes read %s", (minuteCount, expected) => {
  expect(formatHours(minuteCount)).toBe(expected);
});
