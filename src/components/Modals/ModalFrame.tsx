import type { ReactNode } from "react";
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../constants/tokens";
import { useEasedValue } from "../../hooks/useMotion";
import { ModalHost } from "./ModalHost";

const SLIDE_DISTANCES = { bottom: 240, center: 16 };

interface ModalFrameProps {
  title: string;
  position: "bottom" | "center";
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop, entrance and dismissal shared by Sheet and Dialog. It is open while mounted. */
export function ModalFrame({ title, position, onClose, children }: ModalFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const progress = useEasedValue(1, { initialValue: 0 });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCES[position], 0],
  });

  return (
    <ModalHost title={title} onClose={onClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.viewport, styles[position], { paddingTop: insets.top + SPACE.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { transform: [{ translateY }] }]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalHost>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: "rgba(4, 5, 10, 0.62)" },
  viewport: { flex: 1, pointerEvents: "box-none" },
  bottom: { justifyContent: "flex-end" },
  center: { justifyContent: "center" },
  panel: { flexShrink: 1, pointerEvents: "box-none" },
});
