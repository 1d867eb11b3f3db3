import { useState } from "react";
import { listNewUnmarked } from "../../domain/attendance/catchUp";
import { listUnmarked } from "../../domain/attendance/unmarked";
import type { Occurrence } from "../../domain/schedule/occurrences";
import type { AppData } from "../../domain/schema";
import { useActions, useAppData, useNow } from "../../hooks/useStore";
import { createCatchUpActions, type CatchUpAnswer } from "../../state/actions/catchUp";

interface AnsweredStep {
  cards: Occurrence[];
  dataBefore: AppData;
  dataAfter: AppData;
}

interface Deck {
  answeredCount: number;
  /** The current card is the first. */
  remainingCards: Occurrence[];
  canUndo: boolean;
  /** Applies `answer` to the first `cardCount` of the remaining cards. */
  submitAnswer: (answer: CatchUpAnswer, cardCount?: number) => void;
  undoAnswer: () => void;
}

/** The cards are derived from the store, so a deck left open never asks about a marked class. */
export function useDeck(scope: "new" | "all"): Deck {
  const data = useAppData();
  const now = useNow();
  const { answerCards, revertAnswer } = useActions(createCatchUpActions);
  const [steps, setSteps] = useState<AnsweredStep[]>([]);
  const lastStep = steps.at(-1);
  const earlierCards = steps.flatMap((step) => step.cards);
  const earlierKeys = new Set(earlierCards.map((card) => card.key));
  const unmarked = scope === "new" ? listNewUnmarked(data, now) : listUnmarked(data, now);
  const remainingCards = unmarked.filter((card) => !earlierKeys.has(card.key));

  return {
    answeredCount: earlierCards.length,
    remainingCards,
    canUndo: lastStep?.dataAfter === data,
    submitAnswer(answer, cardCount = 1) {
      const cards = remainingCards.slice(0, cardCount);
      const dataAfter = answerCards(
        { earlierCards, cards, laterCards: remainingCards.slice(cardCount) },
        answer,
      );
      if (dataAfter) setSteps([...steps, { cards, dataBefore: data, dataAfter }]);
    },
    undoAnswer() {
      if (lastStep) revertAnswer(lastStep.dataBefore);
      setSteps(steps.slice(0, -1));
    },
  };
}
