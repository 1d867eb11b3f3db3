import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import type { ChartProps, StoryContent } from "../canvas/context";

/** Gives `chart` the space that the page's text leaves. */
export function ChartArea({
  chart: Chart,
  ...content
}: StoryContent & { chart: ComponentType<ChartProps> }): ReactNode {
  const [size, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.area}>
      {size && <Chart {...content} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
});
