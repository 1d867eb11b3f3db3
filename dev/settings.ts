export const DEV_SETTINGS_KEY = "leeway-dev:settings";

const DEFAULT_SETTINGS = {
  clockOffsetMs: 0,
  uses12HourFormat: false,
  hasScreenReader: false,
  failsReads: false,
  failsWrites: false,
  failsSharing: false,
  deniesCamera: false,
  deniesNotifications: false,
};

export type DevSettings = typeof DEFAULT_SETTINGS;

/** Kept in sessionStorage: they survive a reload, and a new tab starts with the defaults. */
export function readDevSettings(): DevSettings {
  const stored: Partial<DevSettings> = JSON.parse(sessionStorage.getItem(DEV_SETTINGS_KEY) ?? "{}");
  return { ...DEFAULT_SETTINGS, ...stored };
}

export function updateDevSettings(changes: Partial<DevSettings>): void {
  sessionStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify({ ...readDevSettings(), ...changes }));
}
