import * as fc from "fast-check";
import { buildData, buildNow, buildSlot, buildSubject } from "../../../test/builders";
import { markOccurrences } from "../attendance/marking";
import { findSubjectSummary } from "../attendance/summary";
import { getDisplayPermille } from "../attendance/tally";
import { triageClasses } from "./triage";

const now = buildNow("2027-01-04", "08:00");

/** Each subject is [id, attended, held, the weights of its classes today]. */
function buildDay(subjects) {
  return buildData({
    subjects: subjects.map(([id, baseAttended, baseHeld]) =>
      buildSubject({ id, baseAttended, baseHeld }),
    ),
    slots: subjects.flatMap(([subjectId, , , weights]) =>
      weights.map((weight, index) => buildSlot({ id: subjectId + index, subjectId, weight })),
    ),
  });
}

function listVerdicts(subjects, protectedCount) {
  return triageClasses(buildDay(subjects), now, protectedCount).map(
    ({ occurrence, verdict }) => `${occurrence.subjectId} ${verdict}`,
  );
}

test("the lowest margin is protected", () => {
  expect(
    listVerdicts(
      [
        ["X", 38, 40, [1]],
        ["Y", 31, 41, [1]],
        ["Z", 34, 40, [1]],
      ],
      1,
    ),
  ).toEqual(["Y protect", "Z safeToSkip", "X safeToSkip"]);
});

test("with X at 19/24 and two periods, and Y at 31/40 and one, an X is protected", () => {
  expect(
    listVerdicts(
      [
        ["Y", 31, 40, [1]],
        ["X", 19, 24, [1, 1]],
      ],
      1,
    )[0],
  ).toBe("X protect");
});

test("a tie in margin goes to the smaller safe-miss count", () => {
  expect(
    listVerdicts(
      [
        ["X", 36, 39, [1]],
        ["Y", 9, 9, [1]],
      ],
      1,
    )[0],
  ).toBe("Y protect");
});

test("at 19/24, two periods are 76.0% each but 73.1% together, so neither is safe", () => {
  const entries = triageClasses(buildDay([["X", 19, 24, [1, 1]]]), now, 0);
  expect(
    entries.map(({ ifMissed, endOfDay, verdict }) => [
      getDisplayPermille(ifMissed),
      getDisplayPermille(endOfDay),
      verdict,
    ]),
  ).toEqual([
    [760, 731, "belowTarget"],
    [760, 731, "belowTarget"],
  ]);
});

test("following the advice leaves a subject on target exactly when its skips were called safe", () => {
  const subjects = fc
    .array(
      fc.tuple(fc.nat(30), fc.nat(9), fc.array(fc.integer({ min: 1, max: 3 }), { maxLength: 3 })),
      { maxLength: 4 },
    )
    .map((rows) =>
      rows.map(([attended, missed, weights], index) => [
        `s${index}`,
        attended,
        attended + missed,
        weights,
      ]),
    );
  fc.assert(
    fc.property(subjects.map(buildDay), fc.nat(6), (data, protectedCount) => {
      const entries = triageClasses(data, now, protectedCount);
      const marked = entries.reduce(
        (current, { occurrence, verdict }) =>
          markOccurrences(current, [occurrence], verdict === "protect" ? "present" : "absent", now),
        data,
      );
      for (const { occurrence, verdict } of entries.slice(protectedCount)) {
        expect(findSubjectSummary(marked, occurrence.subjectId).zone !== "below").toBe(
          verdict === "safeToSkip",
        );
      }
    }),
    { numRuns: 500 },
  );
});

describe("with an unmarked morning class that is over", () => {
  const data = buildData({
    subjects: [buildSubject({ baseAttended: 19, baseHeld: 24 })],
    slots: [buildSlot(), buildSlot({ id: "late", start: "14:00", end: "14:50" })],
  });

  test("the class that can still be attended is protected", () => {
    expect(triageClasses(data, buildNow(now.date, "13:00"), 1)[0].occurrence.start).toBe("14:00");
  });

  test("no skip is called safe on the strength of a class that is over", () => {
    expect(triageClasses(data, buildNow(now.date, "15:00"), 1)[1].verdict).toBe("belowTarget");
  });
});
