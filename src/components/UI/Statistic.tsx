import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorRole } from "../../constants/palettes";
import { SPACE } from "../../constants/tokens";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface StatisticProps {
  value: number | string;
  label: string;
  color?: ColorRole;
}

export function Statistic({ value, label, color }: StatisticProps): ReactNode {
  return (
    <Column accessible align="center">
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}

export function StatisticCards({
  statistics,
}: {
  statistics: readonly StatisticProps[];
}): ReactNode {
  return (
    <Row align="stretch">
      {statistics.map((statistic) => (
        <Card key={statistic.label} style={styles.card}>
          <Statistic {...statistic} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
});
