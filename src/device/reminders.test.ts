import { Platform } from "react-native";
import { reminders } from "./reminders";

// expo-notifications' JavaScript runs for real, including its trigger validation. Only the native
// modules under it are replaced; like them, the fake scheduler keys its requests by identifier.
const mockNative = { status: "granted", calls: [], requests: new Map() };

jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  async scheduleNotificationAsync(identifier, content, trigger) {
    mockNative.requests.set(identifier, { content, trigger });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) =>
    void mockNative.requests.delete(identifier),
}));

jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync: async (channelId) => mockNative.calls.push(`channel ${channelId}`),
}));

jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));

jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: async () => ({ status: mockNative.status }),
  async requestPermissionsAsync() {
    mockNative.calls.push("permission");
    return { status: mockNative.status, granted: mockNative.status === "granted" };
  },
}));

// On iOS the library logs that channels are an Android feature.
jest.spyOn(console, "debug").mockImplementation(() => {});

beforeEach(() => {
  Object.assign(mockNative, { status: "granted", calls: [], requests: new Map() });
});

function listTriggers() {
  return [...mockNative.requests.values()].map((request) => request.trigger);
}

test("schedules one daily notification at the given time", async () => {
  expect(await reminders.schedule("20:00")).toBe("scheduled");
  expect(listTriggers()).toEqual([
    { type: "daily", hour: 20, minute: 0, channelId: "daily-reminder" },
  ]);
});

test("creates the channel before asking for permission, on Android only", async () => {
  await reminders.schedule("20:00");
  expect(mockNative.calls).toEqual(
    Platform.select({ android: ["channel daily-reminder", "permission"], ios: ["permission"] }),
  );
});

test("a change of time leaves no second notification", async () => {
  await reminders.schedule("20:00");
  await reminders.schedule("07:05");
  expect(listTriggers()).toMatchObject([{ hour: 7, minute: 5 }]);
});

test("cancel removes the notification", async () => {
  await reminders.schedule("20:00");
  await reminders.cancel();
  expect(listTriggers()).toEqual([]);
});

test("a refusal schedules nothing", async () => {
  mockNative.status = "denied";
  expect(await reminders.schedule("20:00")).toBe("denied");
  expect(listTriggers()).toEqual([]);
});

test("permission reports the status without a prompt", async () => {
  mockNative.status = "undetermined";
  expect(await reminders.permission()).toBe("undetermined");
  expect(mockNative.calls).toEqual([]);
});
