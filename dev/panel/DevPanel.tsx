import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { useStore } from "zustand";
import { toDateTime } from "../../src/domain/times";
import { browserDevice } from "../browserDevice";
import { SAMPLE_NAMES } from "../samples/sampleNames";
import { readDevSettings, updateDevSettings } from "../settings";

const TOGGLES = [
  { name: "failsWrites", label: "Storage writes fail" },
  { name: "failsReads", label: "Storage reads fail (reload to see)" },
  { name: "failsSharing", label: "Sharing fails" },
  { name: "deniesCamera", label: "Camera is denied" },
  { name: "deniesNotifications", label: "Notifications are denied" },
  { name: "uses12HourFormat", label: "12-hour clock (reload to see)" },
  { name: "hasScreenReader", label: "Screen reader is on" },
] as const;

function setClockOffset(clockOffsetMs: number): void {
  updateDevSettings({ clockOffsetMs });
  location.reload();
}

function submitDate(form: FormData): void {
  setClockOffset(new Date(String(form.get("dateTime"))).getTime() - Date.now());
}

function wipeStorage(): void {
  localStorage.clear();
  sessionStorage.clear();
  location.reload();
}

function DevPanel(): ReactNode {
  const reminder = useStore(browserDevice.reminders.store);
  const settings = readDevSettings();
  const now = toDateTime(browserDevice.clock.now());

  return (
    <>
      <h2>Load a sample (replaces the data)</h2>
      {SAMPLE_NAMES.map((name) => (
        <button key={name} onClick={() => location.assign(`?sample=${name}`)}>
          {name}
        </button>
      ))}

      <h2>Clock</h2>
      <form action={submitDate}>
        <input
          required
          type="datetime-local"
          name="dateTime"
          aria-label="Simulated clock"
          defaultValue={`${now.date}T${now.time}`}
        />{" "}
        <button>Apply</button>
      </form>
      <button onClick={() => setClockOffset(0)}>Use the real clock</button>

      <h2>Device</h2>
      {TOGGLES.map(({ name, label }) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={settings[name]}
            onChange={(event) => updateDevSettings({ [name]: event.target.checked })}
          />{" "}
          {label}
        </label>
      ))}

      <h2>Scheduled notification</h2>
      <output aria-label="Scheduled notification">
        {reminder.isScheduled ? `Daily at ${reminder.time}` : "None"}
      </output>

      <h2>Storage</h2>
      <button onClick={wipeStorage}>Wipe</button>
    </>
  );
}

export function renderDevPanel(): void {
  const container = document.getElementById("dev-panel");
  if (!container) throw new Error('public/index.html has no element with id "dev-panel"');
  createRoot(container).render(<DevPanel />);
}
