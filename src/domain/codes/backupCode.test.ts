import * as fc from "fast-check";
import { readFileSync } from "node:fs";
import { SAMPLES } from "../../../dev/samples";
import { createMutations } from "../../../test/arbitraries";
import { buildData, buildSession, buildSlot, buildSubject } from "../../../test/builders";
import { buildFullSemester } from "../../../test/buildFullSemester";
import { frameJson, readPayload } from "../../../test/codes";
import { expectValidData } from "../../../test/expectValidData";
import { omitIds } from "../../../test/omitIds";
import { startNewSemester } from "../semester/rollover";
import { updateProfile } from "../semester/settings";
import { openArchivedSemester } from "./archive";
import { decodeBackup, encodeBackup } from "./backupCode";

const NEXT_DATES = { startDate: "2027-07-05", endDate: "2027-10-29" };

describe("an 18-week semester of 34 periods", () => {
  const photoUri = `data:image/png;base64,${readFileSync("assets/notification-icon.png", "base64")}`;
  const data = updateProfile(buildFullSemester(), { photoUri });
  const { text, qr } = encodeBackup(data);

  test("restores field for field from its text code", () => {
    expect(omitIds(decodeBackup(text).value.data)).toEqual(omitIds(data));
  });

  test("fits a QR code of at most 1,528 characters", () => {
    expect(qr.length).toBeLessThanOrEqual(1528);
  });

  test("restores everything but the photo and the edit times from its QR code", () => {
    const omitEditTimes = (current) =>
      omitIds({
        ...current,
        sessions: current.sessions.map(({ updatedAt, ...session }) => session),
      });
    const { value } = decodeBackup(qr);
    expect(value.isComplete).toBe(false);
    expect(omitEditTimes(value.data)).toEqual(
      omitEditTimes(updateProfile(data, { photoUri: null })),
    );
  });

  test("has no QR code together with two past semesters", () => {
    const { archive } = startNewSemester(
      {
        ...SAMPLES.chinese("2026-11-01"),
        archive: startNewSemester(SAMPLES.rebel("2026-04-01"), NEXT_DATES).archive,
      },
      NEXT_DATES,
    );
    expect(encodeBackup({ ...data, archive }).qr).toBeNull();
  });
});

test("a small backup's QR code is its text code", () => {
  const { text, qr } = encodeBackup(buildData());
  expect(qr).toBe(text);
});

test("sessions whose slots were lost are restored", () => {
  const data = buildData({
    sessions: ["lost1", "lost2"].map((slotId) => buildSession("2027-01-04", "present", { slotId })),
  });
  expect(omitIds(decodeBackup(encodeBackup(data).text).value.data)).toEqual(omitIds(data));
});

test("no backup is made that the reader would refuse as too large", () => {
  expect(
    encodeBackup(buildData({ subjects: [buildSubject({ name: "x".repeat(4_200_000) })] })),
  ).toBeNull();
});

test("a past semester keeps the default target that it had", () => {
  const { archive, profile } = updateProfile(startNewSemester(buildData(), NEXT_DATES), {
    defaultTarget: 90,
  });
  expect(openArchivedSemester(archive[0], profile).profile.defaultTarget).toBe(75);
});

describe("with a valid checksum", () => {
  const data = buildData({
    slots: [buildSlot()],
    sessions: [
      buildSession("2027-01-04", "present"),
      buildSession("2027-01-05", "absent", { slotId: null }),
    ],
    holidays: [{ id: "1", date: "2027-01-26", name: "Fest" }],
    swaps: [{ date: "2027-01-09", weekday: 1 }],
  });
  const payload = readPayload(encodeBackup(data).text);
  const [profileRow, [semester], [, editTimes]] = payload;
  const decodePayload = (value) => decodeBackup(frameJson("ATB1", JSON.stringify(value)));

  test("21 past semesters are refused as too large", () => {
    expect(decodePayload([profileRow, Array(22).fill(semester)])).toEqual({ cause: "tooLarge" });
  });

  test("a photo that is not a data URI is refused", () => {
    expect(decodePayload([profileRow, [semester], ["photo.png", editTimes]])).toEqual({
      cause: "damaged",
    });
  });

  test("a mutated payload is refused or yields valid data", () => {
    fc.assert(
      fc.property(createMutations(payload), (mutated) => {
        const { value, cause } = decodePayload(mutated);
        if (value) expectValidData(value.data);
        else expect(cause).toBe("damaged");
      }),
      { numRuns: 1500 },
    );
  });
});
