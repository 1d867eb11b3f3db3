import { createInitialData } from "../../domain/semester/initialData";
import type { ActionContext } from "./context";

export interface RecoveryActions {
  retryLoad(): Promise<void>;
  keepReadableData(): void;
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
      if (getState().failedLoad) {
        showNotice("It still can't be read. Nothing was changed.", "error");
      }
    },
    keepReadableData() {
      const isSemesterLost = getState().failedLoad?.unreadableNames.includes("semester");
      commit((readableData) => readableData, { isReplacement: true });
      if (isSemesterLost) {
        showNotice("Your semester's dates were lost. Check them in Settings.", "error");
      }
    },
    resetData() {
      commit((_, now) => createInitialData(now.date), { isReplacement: true });
    },
  };
}
