import { useState, type ReactNode } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CanvasText, type CanvasTextProps } from "./CanvasText";
import { useEntranceProgress } from "./Entrance";

const COUNT_DELAY_MS = 200;
const COUNT_DURATION_MS = 1_100;

/** Counts the number at the start of `text` up from 0, and ends on `text` exactly. */
export function CountingText({ text, ...props }: CanvasTextProps & { text: string }): ReactNode {
  const progress = useEntranceProgress(COUNT_DELAY_MS, COUNT_DURATION_MS);
  const [fraction, setFraction] = useState(0);
  useAnimatedReaction(
    () => progress.get(),
    (value) => scheduleOnRN(setFraction, value),
  );

  const partialText = text.replace(/^[\d.]+/, (digits) =>
    (Number(digits) * fraction).toFixed(digits.includes(".") ? 1 : 0),
  );
  return <CanvasText {...props}>{fraction < 1 ? partialText : text}</CanvasText>;
}
