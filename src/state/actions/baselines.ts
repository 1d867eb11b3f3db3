import { setBaselines, type BaselineUpdate } from "../../domain/attendance/baseline";
import type { ActionContext } from "./context";

export interface BaselineActions {
  saveBaselines(updates: readonly BaselineUpdate[]): void;
}

export function createBaselineActions({ commit }: ActionContext): BaselineActions {
  return {
    saveBaselines: (updates) =>
      commit((data) => setBaselines(data, updates), { undoMessage: "Portal numbers saved" }),
  };
}
