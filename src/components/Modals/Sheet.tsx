import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import { NoticeBar } from "../NoticeBar";
import { IconButton } from "../UI/IconButton";
import { InlineMessage } from "../UI/InlineMessage";
import { Row } from "../UI/Layout";
import { TitleBlock } from "../UI/TitleBlock";
import { DiscardDialog } from "./DiscardDialog";
import { ModalFrame } from "./ModalFrame";

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** When true, dismissing the sheet asks before it discards the edits. */
  hasEdits?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Shown above the footer, where it is seen even if the field has scrolled out of view. */
  error?: string | false;
  children: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  onClose,
  hasEdits,
  footer,
  error,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasEdits ? (): void => setIsConfirmingDiscard(true) : onClose;

  return (
    <ModalFrame title={title} position="bottom" onClose={requestClose}>
      {/* Above the sheet, so that its controls do not move when a notice appears. */}
      <NoticeBar />
      <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.md }]}>
        <Row style={styles.header}>
          <TitleBlock title={title} subtitle={subtitle} />
          <IconButton icon="close" label="Close" onPress={requestClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? (
          <View style={styles.footer}>
            {error ? <InlineMessage tone="error" text={error} /> : null}
            {footer}
          </View>
        ) : null}
      </View>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </ModalFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  header: { paddingTop: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
}));
