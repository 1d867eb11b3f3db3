import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

/** Screens under the top one stay mounted, so only visible matches count. */
export function getText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(scope: Scope, label: string) {
  return scope.getByRole("textbox", { name: label, exact: true });
}

export function getTopModal(page: Page) {
  return page.locator("[aria-modal]").last();
}

/** Of several matches, the last is in the topmost modal. */
export async function pressButton(scope: Scope, name: string | RegExp) {
  await getButton(scope, name).last().click();
}

export async function selectOption(scope: Scope, name: string | RegExp) {
  await scope.getByRole("radio", { name, exact: true }).last().click();
}

export async function fillField(scope: Scope, label: string, text: string) {
  await getField(scope, label).fill(text);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

export async function openSetting(page: Page, title: string) {
  await openTab(page, "Settings");
  await pressButton(page, new RegExp(`^${title}`));
}

/** Opens the date field and picks `dateLabel`, such as "8 January 2027", in the month shown. */
export async function pickDate(page: Page, fieldLabel: string, dateLabel: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await pressButton(page.getByRole("dialog", { name: fieldLabel }), new RegExp(`day ${dateLabel}`));
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function writeClipboard(page: Page, text: string) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
}

/** Presses the button and returns the path of the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return (await download).path();
}

export async function chooseFile(page: Page, buttonName: string, file) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}

export async function dragBy(locator: Locator, deltaX: number, deltaY: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  await mouse.up();
}

/** Returns a function that reads how many taps the page has had since this call. */
export async function startCountingTaps(page: Page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}
