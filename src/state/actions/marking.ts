import {
  addExtraClass,
  deleteSession,
  markOccurrences,
  updateExtraClass,
  type ExtraClass,
} from "../../domain/attendance/marking";
import type { Occurrence } from "../../domain/schedule/occurrences";
import type { Status } from "../../domain/schema";
import { formatClassCount } from "../../utils/plurals";
import type { ActionContext } from "./context";

/** A boolean result is false when a rule refused the change. */
export interface MarkingActions {
  markClass(occurrence: Occurrence, status: Status): boolean;
  markClasses(occurrences: readonly Occurrence[], status: Status): boolean;
  /** Without `sessionId`, adds a new extra class. */
  saveExtraClass(extra: ExtraClass, sessionId?: string): boolean;
  deleteRecord(sessionId: string): void;
}

export function describeMarks(classCount: number, status: Status): string {
  return `${formatClassCount(classCount)} marked ${status}`;
}

export function createMarkingActions({ commit, device }: ActionContext): MarkingActions {
  function commitMarks(
    occurrences: readonly Occurrence[],
    status: Status,
    undoMessage?: string,
  ): boolean {
    const isAccepted = commit((data, now) => markOccurrences(data, occurrences, status, now), {
      undoMessage,
    });
    if (isAccepted) device.haptics.playTap();
    return isAccepted;
  }

  return {
    markClass: (occurrence, status) => commitMarks([occurrence], status),
    markClasses: (occurrences, status) =>
      commitMarks(occurrences, status, describeMarks(occurrences.length, status)),
    saveExtraClass: (extra, sessionId) =>
      commit((data, now) =>
        sessionId ? updateExtraClass(data, sessionId, extra, now) : addExtraClass(data, extra, now),
      ),
    deleteRecord(sessionId) {
      commit((data) => deleteSession(data, sessionId), { undoMessage: "Record cleared" });
    },
  };
}
