import { useEffect, type ReactNode } from "react";
import { RADIUS, SPACE } from "../constants/tokens";
import { useServices } from "../hooks/contexts";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { createStyleHook } from "../hooks/usePalette";
import { useStoreValue } from "../hooks/useStore";
import { useUndoOffer } from "../hooks/useUndoOffer";
import type { Notice } from "../state/store";
import { Button } from "./UI/Button";
import { Icon } from "./UI/Icon";
import { IconButton } from "./UI/IconButton";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

const NOTICE_TIMEOUT_MS = { info: 4_000, error: 10_000 };

interface NoticeBarProps {
  isVisible?: boolean;
  /** Also offers to undo a change that was made before this bar's screen or sheet opened. */
  showsEarlierUndo?: boolean;
}

/** Takes its own space in the layout, so that it never covers a control. */
export function NoticeBar({
  isVisible = true,
  showsEarlierUndo = false,
}: NoticeBarProps): ReactNode {
  const { save, undo, dismissNotice, dismissUndoOffer } = useServices().store.getState();
  const hasSaveFailed = useStoreValue((state) => state.hasSaveFailed);
  const notice = useStoreValue((state) => state.notice);
  const undoOffer = useUndoOffer(showsEarlierUndo);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(dismissNotice, NOTICE_TIMEOUT_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  if (!isVisible) return null;
  return (
    <>
      {hasSaveFailed && (
        <NoticeRow tone="error" message="Could not save">
          <Button variant="link" label="Retry" onPress={save} />
        </NoticeRow>
      )}
      {notice && <NoticeRow {...notice} onDismiss={dismissNotice} />}
      {undoOffer && (
        <NoticeRow tone="info" message={undoOffer.message} onDismiss={dismissUndoOffer}>
          <Button variant="link" label="Undo" onPress={undo} />
        </NoticeRow>
      )}
    </>
  );
}

interface NoticeRowProps extends Notice {
  onDismiss?: () => void;
  children?: ReactNode;
}

function NoticeRow({ message, tone, onDismiss, children }: NoticeRowProps): ReactNode {
  const styles = useStyles();
  const isError = tone === "error";
  useAnnouncement(message);

  return (
    <Row
      role={isError ? "alert" : "status"}
      style={[styles.bar, isError && styles.error, onDismiss && styles.dismissible]}
    >
      <Icon
        name={isError ? "alert-circle" : "checkmark-circle"}
        color={isError ? "danger" : "success"}
      />
      <Text variant="label" fill style={styles.message}>
        {message}
      </Text>
      {children}
      {onDismiss && <IconButton icon="close" color="muted" label="Dismiss" onPress={onDismiss} />}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  error: { borderColor: palette.danger },
  dismissible: { paddingRight: 0 },
  message: { paddingVertical: SPACE.sm },
}));
