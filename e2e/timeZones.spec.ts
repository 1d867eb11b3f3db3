import { buildData, buildSession, buildSlot } from "../test/builders";
import { expect, launchApp, readCollection, test } from "./support/fixtures";
import { getText, pressButton } from "./support/interactions";

// A Sunday class at 02:30, a time that daylight saving skips or repeats on one of these dates in
// New York (14 March), Berlin (28 March) and Auckland (4 April). Havana skips midnight itself.
const SUNDAYS = ["2027-03-07", "2027-03-14", "2027-03-21", "2027-03-28", "2027-04-04"];
const timing = { start: "02:30", end: "03:20" };
const data = buildData({
  slots: [buildSlot({ weekday: 7, from: SUNDAYS[0], ...timing })],
  sessions: [buildSession(SUNDAYS[0], "present", timing)],
});

const TIME_ZONES = [
  "America/New_York",
  "America/Havana",
  "Europe/Berlin",
  "Pacific/Auckland",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

for (const timezoneId of TIME_ZONES) {
  test.describe(`after a move to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("no class is dropped, doubled or moved", async ({ page }) => {
      await launchApp(page, { data, time: "2027-04-05T00:05" });
      for (let cardNumber = 1; cardNumber <= 4; cardNumber += 1) {
        await expect(getText(page, `${cardNumber} of 4 unmarked classes`)).toBeVisible();
        await pressButton(page, "Present");
      }
      expect(await readCollection(page, "sessions")).toMatchObject(
        SUNDAYS.map((date) => ({ date, ...timing })),
      );
    });
  });
}
