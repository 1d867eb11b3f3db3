import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getShadeStyle, SHADE_LABELS, type Shade } from "../../../components/activityShades";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { SPACE } from "../../../constants/tokens";
import { usePalette } from "../../../hooks/usePalette";

const SHADES = Object.keys(SHADE_LABELS) as Shade[];

export function ShadeLegend(): ReactNode {
  const palette = usePalette();
  return (
    <Row wrap justify="center" style={styles.legend}>
      {SHADES.map((shade) => (
        <Row key={shade} gap="xs">
          <View style={[styles.swatch, getShadeStyle(shade, palette)]} />
          <Text variant="caption" color="muted">
            {SHADE_LABELS[shade]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.md, rowGap: SPACE.xs },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
