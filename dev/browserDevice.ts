import { createDeferredComponent } from "../src/components/createDeferredComponent";
import { clipboard } from "../src/device/clipboard";
import { storage } from "../src/device/storage";
import type { Device, Photos, Scanner } from "../src/types/device";
import { readDevSettings } from "./settings";
import { browserFiles, browserSharing } from "./standIns/browserSharing";
import { createMemoryReminders } from "./standIns/memoryReminders";

async function loadScanner(): Promise<Scanner> {
  return (await import("./standIns/offlineScanner")).scanner;
}

async function loadPhotos(): Promise<Photos> {
  return (await import("../src/device/photos")).photos;
}

function rejectForSetting(settingName: string): Promise<never> {
  return Promise.reject(new Error(`Dev setting ${settingName} is enabled`));
}

function doNothing(): void {}

/** The real adapters that work in a browser, subject to the dev settings, and stand-ins for the rest. */
export const browserDevice = {
  storage: {
    get: (key) =>
      readDevSettings().failsReads ? rejectForSetting("failsReads") : storage.get(key),
    set: (key, value) =>
      readDevSettings().failsWrites ? rejectForSetting("failsWrites") : storage.set(key, value),
    remove: (key) =>
      readDevSettings().failsWrites ? rejectForSetting("failsWrites") : storage.remove(key),
  },
  clock: {
    now: () => new Date(Date.now() + readDevSettings().clockOffsetMs),
    uses24HourFormat: () => !readDevSettings().uses12HourFormat,
  },
  scanner: {
    CameraPreview: createDeferredComponent(async () => (await loadScanner()).CameraPreview),
    requestPermission: async () =>
      readDevSettings().deniesCamera ? "denied" : (await loadScanner()).requestPermission(),
    scanImage: async (uri) => (await loadScanner()).scanImage(uri),
  },
  photos: {
    pickProfilePhoto: async () => (await loadPhotos()).pickProfilePhoto(),
    pickPicture: async (options) => (await loadPhotos()).pickPicture(options),
  },
  clipboard,
  reminders: createMemoryReminders(() => readDevSettings().deniesNotifications),
  sharing: browserSharing,
  files: browserFiles,
  haptics: { playTap: doNothing, playSuccess: doNothing },
  // A browser cannot detect a screen reader.
  screenReader: {
    subscribe(listener) {
      listener(readDevSettings().hasScreenReader);
      return doNothing;
    },
  },
  systemUi: {
    hideSplash: doNothing,
    applyTheme: doNothing,
    openAppSettings: () => alert("On a phone, this opens Leeway's page in the system settings."),
  },
} satisfies Device;
