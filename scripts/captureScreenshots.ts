import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";
import type { SampleName } from "../dev/samples/sampleNames";
import { getLaunchOptions, PHONE_VIEWPORT } from "./chromium";
import { prepareLaunch, serveDirectory } from "./preview";

const RENDER_DELAY_MS = 800;

async function openSample(page: Page, name: SampleName, localTime: string): Promise<void> {
  await prepareLaunch(page, [], localTime);
  await page.goto(`/?sample=${name}`);
}

/** Takes a screenshot after each step, and writes them side by side. */
async function captureRow(
  page: Page,
  fileName: string,
  steps: (() => Promise<void>)[],
): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const runStep of steps) {
    await runStep();
    await page.waitForTimeout(RENDER_DELAY_MS);
    screenshots.push(await page.screenshot());
  }
  const join = { across: steps.length, shim: 24, background: "#3A3D4D" };
  await sharp(screenshots, { join }).webp({ quality: 88 }).toFile(`docs/images/${fileName}`);
}

async function captureScreenshots(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const baseURL = await serveDirectory("dist/preview");
  const page = await browser.newPage({
    baseURL,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 1.5,
    reducedMotion: "reduce",
  });
  const openTab = (name: string): Promise<void> => page.getByRole("tab", { name }).click();

  async function turnPages(count: number): Promise<void> {
    for (let index = 0; index < count; index += 1) {
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.getByTestId("story").click({ position: { x: 300, y: 200 } });
    }
  }

  await captureRow(page, "tracking.webp", [
    () => openSample(page, "mid-semester", "2027-03-10T08:48"),
    () => openTab("Subjects"),
    () => openTab("Calendar"),
    async () => {
      await openTab("Settings");
      await page.getByRole("switch", { name: "Dark neon" }).click();
      await openTab("Plan");
    },
    async () => {
      await openTab("Settings");
      await page.getByRole("button", { name: "Share timetable" }).click();
    },
  ]);

  await openSample(page, "strategist", "2027-04-27T08:00");
  await captureRow(page, "wrapped.webp", [
    () => page.getByRole("button", { name: "Semester Wrapped" }).click(),
    ...[1, 2, 2, 1].map((count) => () => turnPages(count)),
  ]);
  await browser.close();
}

void captureScreenshots();
