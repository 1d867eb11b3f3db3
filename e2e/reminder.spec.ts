import { encodeBackup } from "../src/domain/codes/backupCode";
import { buildData } from "../test/builders";
import { expect, launchApp, test } from "./support/fixtures";
import { fillField, getButton, openSetting, openTab, pressButton } from "./support/interactions";

// A wide window shows the dev panel, which displays what the Reminders stand-in has scheduled.
test.use({ viewport: { width: 1200, height: 900 } });

const withReminder = buildData({ profile: { reminderEnabled: true, reminderTime: "07:30" } });

function getSchedule(page) {
  return page.getByLabel("Scheduled notification");
}

function getToggle(page) {
  return page.getByRole("switch", { name: "Daily reminder" });
}

test("check 11: a reminder set to 20:00 is scheduled daily, and turning it off cancels it", async ({
  page,
}) => {
  await launchApp(page, { data: buildData({ profile: { reminderTime: "09:00" } }) });
  await openSetting(page, "Reminder time");
  await fillField(page, "Time", "8pm");
  await pressButton(page, "Set reminder");
  await expect(getSchedule(page)).toHaveText("Daily at 20:00");

  await getToggle(page).click();
  await expect(getSchedule(page)).toHaveText("None");
});

test("a refusal reverts the toggle and shows a way to the settings", async ({ page }) => {
  await launchApp(page, { data: buildData(), settings: { deniesNotifications: true } });
  await openTab(page, "Settings");
  await getToggle(page).click();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await expect(getToggle(page)).not.toBeChecked();
});

test("a launch schedules the profile's reminder", async ({ page }) => {
  await launchApp(page, { data: withReminder });
  await expect(getSchedule(page)).toHaveText("Daily at 07:30");
});

test("a restore schedules the backup's reminder", async ({ page }) => {
  await launchApp(page);
  await pressButton(page, "Restore backup");
  await fillField(page, "Code", encodeBackup(withReminder).text);
  await pressButton(page, "Restore");
  await expect(getSchedule(page)).toHaveText("Daily at 07:30");
});
