import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../constants/tokens";
import { createStyleHook, usePalette } from "../hooks/usePalette";
import { applyOpacity } from "../utils/colors";
import { NoticeBar } from "./NoticeBar";

interface ScreenLayoutProps {
  header?: ReactNode;
  /** Stays visible below the content, and above the keyboard. */
  footer?: ReactNode;
  /** A tab leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  showsEarlierUndo?: boolean;
  /** False when the child scrolls by itself, as a virtualised list does. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isTab,
  showsEarlierUndo = isTab,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <LinearGradient colors={[applyOpacity(background, 0), background]} style={styles.fade} />
        </View>
        <NoticeBar isVisible={isFocused} showsEarlierUndo={showsEarlierUndo} />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: SPACE.lg,
    pointerEvents: "none",
  },
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
