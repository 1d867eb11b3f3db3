import { chromium, expect, test, type Page } from "@playwright/test";
import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { getLaunchOptions } from "../../scripts/chromium";
import { collectViolations } from "./fixtures";

const FRAME_SIZE = 960;

/** Writes one greyscale frame of `image` on a dark ground, in the Y4M format that Chromium plays. */
async function writeVideo(image: Buffer, videoPath: string) {
  const margin = 80;
  const luma = await sharp(image)
    .resize(FRAME_SIZE - 2 * margin, FRAME_SIZE - 2 * margin)
    .extend(margin)
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(
    videoPath,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]),
  );
}

/** Runs `runSteps` in a separate browser whose camera sees `image`. */
export async function runWithCamera(image: Buffer, runSteps: (page: Page) => Promise<void>) {
  const videoPath = test.info().outputPath("camera.y4m");
  await writeVideo(image, videoPath);
  const browser = await chromium.launch(
    getLaunchOptions([
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
  try {
    const context = await browser.newContext({ permissions: ["camera"] });
    const violations = await collectViolations(context);
    await runSteps(await context.newPage());
    expect(violations).toEqual([]);
  } finally {
    await browser.close();
  }
}

export function captureQrCode(page: Page) {
  return page.getByRole("img", { name: "QR code" }).locator("svg").screenshot();
}
