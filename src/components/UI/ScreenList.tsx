import type { ReactNode } from "react";
import { FlatList, StyleSheet, type FlatListProps } from "react-native";
import { SPACE } from "../../constants/tokens";

/** A virtualised list with a screen's gutter, for a `Screen` that is not itself scrollable. */
export function ScreenList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
});
