import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "../../hooks/contexts";
import { CARD_PAGE_INDEX, PAGE_COUNT } from "./pages";

export interface Playback {
  pageIndex: number;
  previousPageIndex: number;
  hasScreenReader: boolean;
  /** False on the card and with a screen reader, where nothing advances by itself. */
  isTimed: boolean;
  isPausedByUser: boolean;
  /** True while anything stops the timer: the button, a finger, sharing or leaving the screen. */
  isPaused: boolean;
  isSharingPage: boolean;
  turnPage: (step: number) => void;
  replayStory: () => void;
  togglePause: () => void;
  setIsHeld: (isHeld: boolean) => void;
  setIsSharingPage: (isSharing: boolean) => void;
}

export function usePlayback(): Playback {
  const { screenReader } = useDevice();
  const isFocused = useIsFocused();
  const [{ pageIndex, previousPageIndex }, setPosition] = useState({
    pageIndex: 0,
    previousPageIndex: 0,
  });
  const [hasScreenReader, setHasScreenReader] = useState(false);
  const [isInBackground, setIsInBackground] = useState(false);
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [isSharingPage, setIsSharingPage] = useState(false);

  useEffect(() => screenReader.subscribe(setHasScreenReader), [screenReader]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      setIsInBackground(state !== "active"),
    );
    return () => subscription.remove();
  }, []);

  function turnPage(step: number): void {
    if (isSharingPage) return;
    setPosition((current) => ({
      pageIndex: Math.max(0, Math.min(CARD_PAGE_INDEX, current.pageIndex + step)),
      previousPageIndex: current.pageIndex,
    }));
  }

  return {
    pageIndex,
    previousPageIndex,
    hasScreenReader,
    isTimed: !hasScreenReader && pageIndex < CARD_PAGE_INDEX,
    isPausedByUser,
    isPaused: isPausedByUser || isHeld || isSharingPage || isInBackground || !isFocused,
    isSharingPage,
    turnPage,
    replayStory() {
      turnPage(-PAGE_COUNT);
      setIsPausedByUser(false);
    },
    togglePause: () => setIsPausedByUser(!isPausedByUser),
    setIsHeld,
    setIsSharingPage,
  };
}
