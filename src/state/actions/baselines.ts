import { setBaseline, type Baseline } from "../../domain/attendance/baseline";
import type { ActionContext } from "./context";

export interface BaselineUpdate {
  subjectId: string;
  baseline: Partial<Baseline>;
}

export interface BaselineActions {
  saveBaselines(updates: readonly BaselineUpdate[]): void;
}

export function createBaselineActions({ commit }: ActionContext): BaselineActions {
  return {
    saveBaselines(updates) {
      commit(
        (data) =>
          updates.reduce(
            (updated, { subjectId, baseline }) => setBaseline(updated, subjectId, baseline),
            data,
          ),
        { undoMessage: "Portal numbers saved" },
      );
    },
  };
}
