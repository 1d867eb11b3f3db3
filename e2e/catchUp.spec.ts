import { buildData, buildSlot, buildSubject } from "../test/builders";
import {
  expect,
  launchApp,
  readCollection,
  relaunchApp,
  resumeApp,
  test,
} from "./support/fixtures";
import {
  dragBy,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
} from "./support/interactions";

const data = buildData({
  subjects: [buildSubject({ baseAttended: 30, baseHeld: 40 })],
  slots: [buildSlot()],
});
const WEDNESDAY = "2027-01-06T08:00";
const SECOND_WEDNESDAY = "2027-01-13T08:00";

function getCard(page) {
  return page.getByTestId("catch-up-card");
}

async function expectToday(page, dateText: string) {
  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
  await expect(getText(page, dateText)).toBeVisible();
}

test("check 4: a Monday slot gives 1 card on Wednesday, and a swipe up cancels it with the % unchanged", async ({
  page,
}) => {
  await launchApp(page, { data });
  await relaunchApp(page, WEDNESDAY);
  await expect(getText(page, "1 of 1 unmarked class")).toBeVisible();

  await dragBy(getCard(page), 0, -160);

  await openTab(page, "Subjects");
  await expect(getButton(page, /^Operating Systems/)).toContainText("75.0%");
  expect(await readCollection(page, "sessions")).toMatchObject([
    { date: "2027-01-04", status: "cancelled" },
  ]);
});

for (const [deltaX, status] of [
  [150, "present"],
  [-150, "absent"],
]) {
  test(`a swipe of ${deltaX} points marks the class ${status}`, async ({ page }) => {
    await launchApp(page, { data, time: WEDNESDAY });
    await dragBy(getCard(page), deltaX, 20);
    await expect.poll(() => readCollection(page, "sessions")).toMatchObject([{ status }]);
  });
}

test("the card springs back from a short drag", async ({ page }) => {
  await launchApp(page, { data, time: WEDNESDAY });
  await dragBy(getCard(page), 50, 0);
  await expect(getCard(page)).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
  expect(await readCollection(page, "sessions")).toEqual([]);
});

test("the deck can be finished with labelled buttons alone", async ({ page }) => {
  await launchApp(page, { data, time: SECOND_WEDNESDAY });
  for (const name of ["Absent", "Undo", "Present", "Cancelled"]) await pressButton(page, name);
  await expectToday(page, "Wednesday 13 January");
  expect(await readCollection(page, "sessions")).toMatchObject([
    { status: "present" },
    { status: "cancelled" },
  ]);
});

test("a skipped class does not reopen the deck, and waits on Today", async ({ page }) => {
  await launchApp(page, { data, time: WEDNESDAY });
  await pressButton(page, "Skip");
  await page.reload();
  await pressButton(page, "1 unmarked");
  await expect(getCard(page)).toContainText("Monday 4 January");
});

test("Later leaves the rest for the next launch", async ({ page }) => {
  await launchApp(page, { data, time: SECOND_WEDNESDAY });
  await pressButton(page, "Present");
  await pressButton(page, "Later");
  await page.reload();
  await expect(getCard(page)).toContainText("Monday 11 January");
});

test("a whole day can be made a holiday", async ({ page }) => {
  await launchApp(page, { data, time: WEDNESDAY });
  await pressButton(page, "Mark all of Monday…");
  await pressButton(page, "It was a holiday");
  await fillField(page, "Holiday name", "Strike");
  await pressButton(page, "Save");
  await expectToday(page, "Wednesday 6 January");
  expect(await readCollection(page, "holidays")).toMatchObject([
    { date: "2027-01-04", name: "Strike" },
  ]);
});

test("left open overnight, Monday is in catch-up and Today is Tuesday", async ({ page }) => {
  await launchApp(page, { data });
  await expectToday(page, "Monday 4 January");
  await resumeApp(page, "2027-01-05T08:00");
  await expect(getCard(page)).toContainText("Monday 4 January");
  await pressButton(page, "Later");
  await expectToday(page, "Tuesday 5 January");
});

test("Monday's card answered at 00:10 is dated Monday", async ({ page }) => {
  await launchApp(page, { data, time: "2027-01-04T23:55" });
  await getCard(page).waitFor();
  await resumeApp(page, "2027-01-05T00:10");
  await pressButton(page, "Present");
  expect(await readCollection(page, "sessions")).toMatchObject([{ date: "2027-01-04" }]);
});

test("a deck left open overnight gains the classes that have ended since", async ({ page }) => {
  await launchApp(page, { data, time: WEDNESDAY });
  await getCard(page).waitFor();
  await resumeApp(page, SECOND_WEDNESDAY);
  await expect(getText(page, "1 of 2 unmarked classes")).toBeVisible();
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a double tap answers one card", async ({ page }) => {
    await page.clock.install();
    await launchApp(page, { data, time: SECOND_WEDNESDAY });
    const { x, y } = await getButton(page, "Present").boundingBox();
    // With the clock paused, the taps are simultaneous however slow the machine is.
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.touchscreen.tap(x + 20, y + 20);
    await page.touchscreen.tap(x + 20, y + 20);
    await page.clock.resume();

    await expect(getText(page, "2 of 2 unmarked classes")).toBeVisible();
    expect(await readCollection(page, "sessions")).toHaveLength(1);
  });
});
