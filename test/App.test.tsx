import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "../App";
import { createMemoryReminders } from "../dev/standIns/memoryReminders";
import { decodeBackup } from "../src/domain/codes/backupCode";
import { buildData, buildSlot, buildSubject, getFractions } from "./builders";
import { createFixedClock } from "./launchStore";
import { createMemoryStorage } from "./memoryStorage";

// The whole app on React Native's own components, under the Android and the iOS preset.

const data = buildData({
  subjects: [buildSubject({ baseAttended: 30, baseHeld: 40 })],
  slots: [buildSlot()],
});

jest.useFakeTimers();

async function renderApp(localTime: string, overrides = {}) {
  const device = {
    storage: createMemoryStorage(data),
    clock: createFixedClock(localTime),
    reminders: createMemoryReminders(),
    clipboard: { writeText: jest.fn(async () => {}) },
    haptics: { playTap: jest.fn() },
    screenReader: { subscribe: () => () => {} },
    systemUi: { hideSplash: jest.fn(), applyTheme: jest.fn() },
    ...overrides,
  };
  render(<App device={device} />);
  await settleRendering();
  return device;
}

async function settleRendering() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleRendering();
}

test("the splash screen is hidden once Today is ready", async () => {
  const { systemUi } = await renderApp("2027-01-04T08:00");
  expect(screen.getByText("Morning, Asha")).toBeOnTheScreen();
  expect(systemUi.hideSplash).toHaveBeenCalledTimes(1);
});

test("a mark shows its new percentage and is saved", async () => {
  const { storage } = await renderApp("2027-01-04T08:00");
  await pressControl("Present");
  expect(screen.getByText("75.6%")).toBeOnTheScreen();
  expect(JSON.parse(storage.values.get("leeway:sessions"))).toMatchObject([
    { date: "2027-01-04", status: "present" },
  ]);
});

test.each([
  ["Subjects", "30 of 40 classes"],
  ["Calendar", "January 2027"],
  ["Plan", "1 subject ends below the line"],
  ["Settings", "Opens on 23 April"],
])("the %s tab shows %j", async (tabName, expectedText) => {
  await renderApp("2027-01-04T08:00");
  await pressControl(tabName, Platform.select({ android: "tab", ios: "button" }));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a sheet and the dialog over it close together", async () => {
  await renderApp("2027-01-04T08:00");
  await pressControl("+ Extra class");
  fireEvent.changeText(screen.getByLabelText("Start"), "930");
  await pressControl("Close");
  await pressControl("Discard");
  expect(screen.queryByText("Add extra class")).toBeNull();
});

test("catch-up opens at launch for an unmarked class", async () => {
  await renderApp("2027-01-06T08:00");
  expect(screen.getByText("1 of 1 unmarked class")).toBeOnTheScreen();
});

test("a subject's page shows its month calendar", async () => {
  await renderApp("2027-01-04T08:00");
  await pressControl("Operating Systems: Can miss 0");
  expect(screen.getByRole("button", { name: "Sunday 31 January 2027" })).toBeOnTheScreen();
});

test("Wrapped opens on its first page", async () => {
  await renderApp("2027-05-01T08:00");
  await pressControl(/Semester Wrapped/);
  expect(screen.getByLabelText("Page 1 of 7")).toBeOnTheScreen();
});

test("a backup can be made after a screen throws", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const screenReader = {
    subscribe() {
      throw new Error("Simulated failure in Wrapped");
    },
  };
  const { clipboard } = await renderApp("2027-05-01T08:00", { screenReader });
  await pressControl(/Semester Wrapped/);
  consoleError.mockRestore();

  await pressControl("Back up");
  await pressControl("Copy");

  expect(getFractions(decodeBackup(clipboard.writeText.mock.lastCall[0]).value.data)).toEqual([
    "30/40",
  ]);
});
