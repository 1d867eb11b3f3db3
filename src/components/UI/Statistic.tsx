import type { ReactNode } from "react";
import type { ColorRole } from "../../constants/palettes";
import { Column } from "./Layout";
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
