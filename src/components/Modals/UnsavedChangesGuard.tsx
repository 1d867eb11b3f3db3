import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { DiscardDialog } from "./DiscardDialog";

interface UnsavedChangesGuardProps {
  hasEdits: boolean;
  /** Set it after saving. The guard is lifted first, and then `onFinished` can navigate away. */
  isFinished: boolean;
  onFinished: () => void;
}

/** Asks before the back button, the back gesture or any other action removes an edited screen. */
export function UnsavedChangesGuard({
  hasEdits,
  isFinished,
  onFinished,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits && !isFinished, (event) => setBlockedAction(event.data.action));

  const leaveScreen = useEffectEvent(onFinished);
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
