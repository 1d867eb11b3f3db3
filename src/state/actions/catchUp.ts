import { advanceCatchUp } from "../../domain/attendance/catchUp";
import { markOccurrences } from "../../domain/attendance/marking";
import { setHolidays } from "../../domain/schedule/calendarEdits";
import type { Occurrence } from "../../domain/schedule/occurrences";
import type { AppData, Status } from "../../domain/schema";
import type { DateTime } from "../../domain/times";
import type { ActionContext } from "./context";
import { describeMarks } from "./marking";

export type CatchUpAnswer =
  { kind: "mark"; status: Status } | { kind: "holiday"; name: string } | { kind: "skip" };

export interface DeckPosition {
  earlierCards: Occurrence[];
  /** The cards that the answer applies to. */
  cards: Occurrence[];
  laterCards: Occurrence[];
}

export interface CatchUpActions {
  /** Returns the data after the answer, or null when a rule refused it. */
  answerCards(position: DeckPosition, answer: CatchUpAnswer): AppData | null;
  revertAnswer(previousData: AppData): void;
}

function applyAnswer(
  data: AppData,
  cards: Occurrence[],
  answer: CatchUpAnswer,
  now: DateTime,
): AppData {
  if (answer.kind === "mark") return markOccurrences(data, cards, answer.status, now);
  if (answer.kind === "holiday") {
    return setHolidays(
      data,
      cards.map((card) => card.date),
      answer.name,
    );
  }
  return data;
}

function describeAnswer(answer: CatchUpAnswer, cardCount: number): string | undefined {
  if (answer.kind === "mark") return describeMarks(cardCount, answer.status);
  return answer.kind === "holiday" ? "Holiday saved" : undefined;
}

export function createCatchUpActions({ commit, getState, device }: ActionContext): CatchUpActions {
  return {
    answerCards({ earlierCards, cards, laterCards }, answer) {
      // The deck and its own Undo button close after the last card, so the notice bar takes over.
      const undoMessage =
        laterCards.length === 0 ? describeAnswer(answer, cards.length) : undefined;
      const isAccepted = commit(
        (data, now) => {
          const answered = applyAnswer(data, cards, answer, now);
          return advanceCatchUp(answered, [...earlierCards, ...cards], laterCards);
        },
        { undoMessage },
      );
      if (!isAccepted) return null;
      device.haptics.playTap();
      return getState().data;
    },
    revertAnswer: (previousData) => commit(() => previousData, { isReplacement: true }),
  };
}
