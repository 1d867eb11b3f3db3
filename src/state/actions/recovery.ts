import { recreateMissingSubjects } from "../../db/recovery";
import type { AppData } from "../../domain/schema";
import { createInitialData } from "../../domain/semester/initialData";
import type { ActionContext } from "./context";

export interface RecoveryActions {
  retryLoad(): Promise<void>;
  keepReadableData(readableData: AppData): void;
  resetData(): void;
}

export function createRecoveryActions({
  commit,
  getState,
  showNotice,
}: ActionContext): RecoveryActions {
  return {
    async retryLoad() {
      await getState().load();
      if (getState().failedLoad)
        showNotice("It still can't be read. Nothing was changed.", "error");
    },
    keepReadableData(readableData) {
      commit((_, now) => recreateMissingSubjects(readableData, now), { isReplacement: true });
    },
    resetData() {
      commit((_, now) => createInitialData(now.date), { isReplacement: true });
    },
  };
}
