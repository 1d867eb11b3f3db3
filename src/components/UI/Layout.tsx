import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type Space } from "../../constants/tokens";

interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: LayoutProps): ReactNode {
  const layout = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = "sm",
  align = "center",
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});
