import { createStore, type StoreApi } from "zustand/vanilla";
import { loadStoredData, type LoadResult } from "../db/load";
import { recoverReadableData } from "../db/recovery";
import { createSaveQueue, type SaveData } from "../db/save";
import { findAmbiguousBaselines } from "../domain/attendance/baseline";
import { assertWithinCapacity } from "../domain/capacity";
import { RuleError } from "../domain/errors";
import type { AppData } from "../domain/schema";
import { createInitialData } from "../domain/semester/initialData";
import { toDateTime, type DateTime } from "../domain/times";
import type { Device } from "../types/device";
import { NOTHING_HIDDEN, type Privacy } from "../utils/wrapped/privacy";

export interface Notice {
  message: string;
  tone: "info" | "error";
}

export interface UndoOffer {
  message: string;
  previousData: AppData;
}

export type DataTransform = (data: AppData, now: DateTime) => AppData;

export interface CommitOptions {
  /** Offers Undo under this message until the next change. */
  undoMessage?: string;
  /** The result is unrelated to the old data, as in a restore, so the two are not compared. */
  isReplacement?: boolean;
  /** Made by the app and not by the student, so an Undo offer stays open. */
  isAutomatic?: boolean;
}

export interface StoreState {
  isLoaded: boolean;
  /** Set while stored data is unreadable. The first commit is the student's choice, and clears it. */
  failedLoad: LoadResult | null;
  hasSaveFailed: boolean;
  isReminderDenied: boolean;
  data: AppData;
  now: DateTime;
  uses24HourFormat: boolean;
  notice: Notice | null;
  undoOffer: UndoOffer | null;
  /** Subjects for which the student must say which day the portal's numbers run up to. */
  ambiguousBaselineIds: string[];
  /** A code of the other kind, on its way from Import to Restore or the reverse. */
  pendingCode: string;
  wrappedPrivacy: Privacy;
  load(): Promise<void>;
  /** The one write path. Returns false when a rule refused the change, which a notice explains. */
  commit(transform: DataTransform, options?: CommitOptions): boolean;
  undo(): void;
  save(): Promise<void>;
  refreshClock(): void;
  showNotice(message: string, tone?: Notice["tone"]): void;
  dismissNotice(): void;
  dismissUndoOffer(): void;
  dismissBaselinePrompt(): void;
  setPendingCode(code: string): void;
  setWrappedPrivacy(privacy: Privacy): void;
  setReminderDenied(isDenied: boolean): void;
}

export type AppStore = StoreApi<StoreState>;

export function createAppStore({ storage, clock }: Pick<Device, "storage" | "clock">): AppStore {
  const launchTime = toDateTime(clock.now());
  let saveData: SaveData = () => Promise.reject(new Error("save() was called before load()"));

  return createStore<StoreState>((set, get) => ({
    isLoaded: false,
    failedLoad: null,
    hasSaveFailed: false,
    isReminderDenied: false,
    data: createInitialData(launchTime.date),
    now: launchTime,
    uses24HourFormat: clock.uses24HourFormat(),
    notice: null,
    undoOffer: null,
    ambiguousBaselineIds: [],
    pendingCode: "",
    wrappedPrivacy: NOTHING_HIDDEN,

    async load() {
      const result = await loadStoredData(storage, get().now.date);
      saveData = createSaveQueue(storage, result);
      if (result.isNewerFormat || result.unreadableNames.length > 0) {
        set({ isLoaded: true, failedLoad: result });
        return;
      }
      set({ isLoaded: true, failedLoad: null, data: result.data });
      if (result.hasJournal) await get().save();
    },

    commit(transform, { undoMessage, isReplacement = false, isAutomatic = false } = {}) {
      get().refreshClock();
      const { failedLoad, now } = get();
      // After a failed load the store is empty, and Undo must return to what was readable.
      const previousData = failedLoad ? recoverReadableData(failedLoad, now) : get().data;
      let data: AppData;
      try {
        data = transform(previousData, now);
        assertWithinCapacity(data);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        get().showNotice(error.userMessage, "error");
        return false;
      }
      if (data === get().data) return true;

      const undoOffer = undoMessage ? { message: undoMessage, previousData } : null;
      set({
        data,
        undoOffer: isAutomatic ? get().undoOffer : undoOffer,
        notice: null,
        failedLoad: null,
      });
      void get().save();

      const subjectIds = isReplacement ? [] : findAmbiguousBaselines(previousData, data, now.date);
      if (subjectIds.length > 0) set({ ambiguousBaselineIds: subjectIds });
      return true;
    },

    undo() {
      const { undoOffer, commit } = get();
      if (undoOffer) commit(() => undoOffer.previousData, { isReplacement: true });
    },

    async save() {
      try {
        await saveData(get().data);
        if (get().hasSaveFailed) set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    },

    refreshClock() {
      const now = toDateTime(clock.now());
      const previous = get().now;
      // The wall clock is compared too, because a change of time zone keeps the timestamp.
      if (now.timestamp === previous.timestamp && now.time === previous.time) return;
      set({ now, uses24HourFormat: clock.uses24HourFormat() });
    },

    showNotice: (message, tone = "info") => set({ notice: { message, tone } }),
    dismissNotice: () => set({ notice: null }),
    dismissUndoOffer: () => set({ undoOffer: null }),
    setReminderDenied: (isReminderDenied) => set({ isReminderDenied }),
    setWrappedPrivacy: (wrappedPrivacy) => set({ wrappedPrivacy }),
    setPendingCode: (pendingCode) => set({ pendingCode }),
    dismissBaselinePrompt: () => set({ ambiguousBaselineIds: [] }),
  }));
}
