import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/tokens";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { Card } from "../UI/Card";
import { WeekGrid } from ".";

/** A week grid on a card, as wide as its parent. */
export function WeekGridCard(props: Omit<ComponentProps<typeof WeekGrid>, "width">): ReactNode {
  const [size, onLayout] = useLayoutSize();
  return (
    <Card style={styles.card}>
      <View onLayout={onLayout}>{size && <WeekGrid width={size.width} {...props} />}</View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.sm, paddingLeft: SPACE.xs } });
