import sharp from "sharp";
import { updateDevSettings } from "../scripts/preview";
import { buildData, buildSlot, buildSubject } from "../test/builders";
import { expect, launchApp, resumeApp, setVisibility, test } from "./support/fixtures";
import {
  downloadFile,
  dragBy,
  getButton,
  getText,
  openTab,
  pressButton,
  selectOption,
} from "./support/interactions";

const data = buildData({ subjects: [buildSubject({ baseAttended: 94, baseHeld: 100 })] });
const LONGER_THAN_A_PAGE_MS = 9_000;

async function openWrapped(page, options = {}) {
  await launchApp(page, { data, time: "2027-04-30T18:00", ...options });
  await pressButton(page, /^Semester Wrapped/);
}

async function expectPage(page, pageNumber: number) {
  await expect(page.getByRole("img", { name: `Page ${pageNumber} of 7` })).toBeVisible();
}

async function tapToPage(page, pageNumber: number) {
  await expectPage(page, 1);
  for (let nextNumber = 2; nextNumber <= pageNumber; nextNumber += 1) {
    await page.getByTestId("story").click({ position: { x: 300, y: 200 } });
    await expectPage(page, nextNumber);
  }
}

for (const [shape, height] of [
  ["Story", 1920],
  ["Square", 1080],
]) {
  test(`check 12: at 94% the persona is Legend, and Share produces an image (${shape})`, async ({
    page,
  }) => {
    await openWrapped(page);
    await tapToPage(page, 7);
    await expect(getText(page, "The Legend")).toBeVisible();
    await selectOption(page, shape);

    const image = sharp(await downloadFile(page, "Share image"));

    expect(await image.metadata()).toMatchObject({ format: "png", width: 1080, height });
    // The background is dark, so bright pixels are the character and the text.
    const luma = await image.greyscale().raw().toBuffer();
    const brightShare = luma.filter((value) => value > 190).length / luma.length;
    expect(brightShare).toBeGreaterThan(0.03);
    expect(brightShare).toBeLessThan(0.5);
  });
}

test("Settings names the opening date until 7 days before the end", async ({ page }) => {
  await launchApp(page, { data, time: "2027-04-22T23:00" });
  await openTab(page, "Settings");
  await expect(getText(page, "Opens on 23 April")).toBeVisible();
  await resumeApp(page, "2027-04-23T00:00");
  await expect(getButton(page, /^Semester Wrapped/)).toBeVisible();
});

test("Today stops inviting once it has been seen", async ({ page }) => {
  await openWrapped(page);
  await pressButton(page, "Close");
  await expect(getText(page, "Last day")).toBeVisible();
  await expect(getText(page, "Semester Wrapped")).toBeHidden();
});

test("a swipe turns the page in either direction", async ({ page }) => {
  await openWrapped(page);
  await dragBy(page.getByTestId("story"), -120, 0);
  await expectPage(page, 2);
  await dragBy(page.getByTestId("story"), 120, 0);
  await expectPage(page, 1);
});

test("Replay returns to the first page", async ({ page }) => {
  await openWrapped(page);
  await tapToPage(page, 7);
  await pressButton(page, "Replay");
  await expectPage(page, 1);
});

test.describe("the timer", () => {
  test.beforeEach(({ page }) => page.clock.install());

  test("advances by exactly one page, also with reduced motion", async ({ page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await openWrapped(page);
    await expectPage(page, 1);
    await page.clock.fastForward(LONGER_THAN_A_PAGE_MS);
    await expect(page.getByRole("img", { name: "Page 2 of 7" })).toBeVisible({ timeout: 4_000 });
  });

  const pauses = {
    "the pause button": (page) => pressButton(page, "Pause"),
    sharing: (page) => pressButton(page, "Share this"),
    "the background": (page) => setVisibility(page, "hidden"),
    async holding(page) {
      await page.getByTestId("story").hover();
      await page.mouse.down();
    },
  };
  for (const [name, pauseStory] of Object.entries(pauses)) {
    test(`is stopped by ${name}`, async ({ page }) => {
      await openWrapped(page);
      await expectPage(page, 1);
      await pauseStory(page);
      await page.clock.runFor(LONGER_THAN_A_PAGE_MS);
      await expectPage(page, 1);
    });
  }

  test("gives way to Next and Previous with a screen reader", async ({ page }) => {
    await openWrapped(page, { settings: { hasScreenReader: true } });
    await pressButton(page, "Next");
    await page.clock.runFor(LONGER_THAN_A_PAGE_MS);
    await pressButton(page, "Previous");
    await expectPage(page, 1);
  });
});

test("a detail hidden on a page stays hidden on the card", async ({ page }) => {
  await openWrapped(page);
  await pressButton(page, "Share this");
  await pressButton(page, "Hide details");
  await page.getByRole("switch", { name: "Hide percentages" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Back to story");
  await tapToPage(page, 7);
  await expect(page.getByTestId("image-preview")).toHaveText(/^[^%]*The Legend[^%]*$/);
});

test("a failed share says so and can be tried again", async ({ page }) => {
  await openWrapped(page, { settings: { failsSharing: true } });
  await pressButton(page, "Share this");
  await pressButton(page, "Share image");
  await expect(getText(page, "Could not share the image. Try again.")).toBeVisible();

  await updateDevSettings(page, { failsSharing: false });
  expect(await sharp(await downloadFile(page, "Share image")).metadata()).toMatchObject({
    width: 1080,
    height: 1920,
  });
});

test("the note of unmarked classes opens catch-up", async ({ page }) => {
  await openWrapped(page, {
    data: { ...data, slots: [buildSlot({ from: "2027-04-19" })] },
    time: "2027-05-01T10:00",
  });
  await pressButton(page, "2 still unmarked");
  await expect(getText(page, "1 of 2 unmarked classes")).toBeVisible();
});

test("with nothing held there is an empty state", async ({ page }) => {
  await openWrapped(page, { data: buildData() });
  await expect(getText(page, "No story to tell yet")).toBeVisible();
});

test("its code is loaded on opening, not at start-up", async ({ page }) => {
  const scripts = [];
  page.on(
    "response",
    (response) => response.url().endsWith(".js") && scripts.push(response.text()),
  );
  const isStoryLoaded = async () =>
    (await Promise.all(scripts)).some((script) => script.includes("missed you too"));

  await launchApp(page, { data, time: "2027-04-30T18:00" });
  await getButton(page, /^Semester Wrapped/).waitFor();
  expect(await isStoryLoaded()).toBe(false);

  await pressButton(page, /^Semester Wrapped/);
  await expect.poll(isStoryLoaded).toBe(true);
});
