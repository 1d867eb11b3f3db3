import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../constants/tokens";

/** One line of chips that scrolls sideways, through the gutter to the edge of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
