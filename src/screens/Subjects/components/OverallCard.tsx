import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ZONE_APPEARANCE } from "../../../components/appearance";
import { Percentage } from "../../../components/Percentage";
import { Card } from "../../../components/UI/Card";
import { Column, Row } from "../../../components/UI/Layout";
import { Statistic } from "../../../components/UI/Statistic";
import { Text } from "../../../components/UI/Text";
import type { Summary } from "../../../domain/attendance/summary";
import type { Zone } from "../../../domain/attendance/tally";
import { formatWeightedCount } from "../../../utils/plurals";

const COUNTED_ZONES = ["below", "edge", "safe"] as const;

interface OverallCardProps {
  overall: Summary;
  summariesByZone: Map<Zone, Summary[]>;
}

export function OverallCard({ overall, summariesByZone }: OverallCardProps): ReactNode {
  return (
    <Card testID="overall">
      <Row wrap gap="xs">
        <Column accessible style={styles.total}>
          <Text variant="caption" color="muted">
            Overall
          </Text>
          <Percentage isLarge summary={overall} />
          <Text variant="caption" color="muted">
            {overall.attended} of {formatWeightedCount(overall.held, overall.isWeighted)}
          </Text>
        </Column>
        <Row justify="space-between" style={styles.counts}>
          {COUNTED_ZONES.map((zone) => (
            <Statistic
              key={zone}
              value={summariesByZone.get(zone)?.length ?? 0}
              label={ZONE_APPEARANCE[zone].label}
              color={ZONE_APPEARANCE[zone].color}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 2 }, counts: { flexGrow: 1 } });
