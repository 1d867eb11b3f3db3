import { useState } from "react";
import { listNewUnmarked } from "../../domain/attendance/catchUp";
import { listUnmarked } from "../../domain/attendance/unmarked";
import type { Occurrence } from "../../domain/schedule/occurrences";
import type { AppData } from "../../domain/schema";
import { useServices } from "../../hooks/contexts";
import { useActions } from "../../hooks/useStore";
import { createCatchUpActions, type CatchUpAnswer } from "../../state/actions/catchUp";

interface AnsweredStep {
  endIndex: number;
  previousData: AppData;
}

interface Deck {
  cardCount: number;
  /** The current card is the first. */
  remainingCards: Occurrence[];
  submitAnswer: (answer: CatchUpAnswer, answeredCount?: number) => void;
  undoAnswer: () => void;
}

/** The cards are fixed when the deck opens, so that its progress bar only moves forward. */
export function useDeck(scope: "new" | "all"): Deck {
  const { store } = useServices();
  const { answerCards, revertAnswer } = useActions(createCatchUpActions);
  const [deck] = useState(() => {
    const { data, now } = store.getState();
    return scope === "new" ? listNewUnmarked(data, now) : listUnmarked(data, now);
  });
  const [steps, setSteps] = useState<AnsweredStep[]>([]);
  const lastStep = steps.at(-1);
  const startIndex = lastStep?.endIndex ?? 0;

  return {
    cardCount: deck.length,
    remainingCards: deck.slice(startIndex),
    submitAnswer(answer, answeredCount = 1) {
      const endIndex = startIndex + answeredCount;
      const previousData = answerCards({ deck, startIndex, endIndex }, answer);
      if (previousData) setSteps([...steps, { endIndex, previousData }]);
    },
    undoAnswer() {
      if (lastStep) revertAnswer(lastStep.previousData);
      setSteps(steps.slice(0, -1));
    },
  };
}
