import { setStudentBatch } from "../../domain/schedule/batches";
import type { Profile } from "../../domain/schema";
import {
  applyProfileSettings,
  updateProfile,
  updateSemester,
  type ProfileSettings,
} from "../../domain/semester/settings";
import type { ActionContext } from "./context";

export interface SettingsActions {
  saveProfileSettings(settings: ProfileSettings): boolean;
  selectTheme(theme: Profile["theme"]): void;
  selectBatch(batch: string): void;
  renameTimetable(title: string): void;
  markWrappedSeen(): void;
}

export function createSettingsActions({ commit }: ActionContext): SettingsActions {
  return {
    saveProfileSettings: (settings) => commit((data) => applyProfileSettings(data, settings)),
    selectTheme: (theme) => commit((data) => updateProfile(data, { theme })),
    renameTimetable: (title) => commit((data) => updateSemester(data, { title })),
    markWrappedSeen: () =>
      commit(
        (data, now) =>
          data.semester.wrappedSeenAt
            ? data
            : updateSemester(data, { wrappedSeenAt: now.timestamp }),
        { isAutomatic: true },
      ),
    selectBatch: (batch) => commit((data, now) => setStudentBatch(data, batch, now.date)),
  };
}
