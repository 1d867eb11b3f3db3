import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ZONE_APPEARANCE } from "../../../components/appearance";
import { Meter } from "../../../components/Meter";
import { SubjectTitle } from "../../../components/SubjectTitle";
import { Card } from "../../../components/UI/Card";
import { Icon } from "../../../components/UI/Icon";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import type { SubjectPrediction } from "../../../domain/planning/predictor";
import { formatFraction, formatShare, formatStatusLine } from "../../../utils/attendanceText";
import { joinDetails } from "../../../utils/lists";
import { formatRecoveryLimit } from "../../../utils/planningText";
import { formatWeightedCount } from "../../../utils/plurals";
import { ShareChange } from "./ShareChange";

export function PredictionCard({ prediction }: { prediction: SubjectPrediction }): ReactNode {
  const { subject, current, target, zone, missedPeriods, withPerfectLeadUp } = prediction;
  return (
    <Card accessible role="group" testID={`prediction-${subject.name}`}>
      <Row wrap justify="flex-end" style={styles.tight}>
        <View style={styles.title}>
          <SubjectTitle subject={subject} />
        </View>
        <ShareChange before={current} after={prediction} />
      </Row>
      <Meter summary={prediction} previousTally={current} />
      <Row wrap justify="space-between" style={styles.tight}>
        <Text variant="caption" color="muted">
          Misses {formatWeightedCount(missedPeriods, prediction.isWeighted)} ·{" "}
          {formatFraction(prediction)}
        </Text>
        <Text variant="caption" color={ZONE_APPEARANCE[zone].color}>
          Then: {formatStatusLine(prediction).toLowerCase()}
        </Text>
      </Row>
      {zone === "below" && (
        <Row gap="xs" align="flex-start">
          <Icon name="flag" size={16} color="danger" />
          <Text variant="captionStrong" color="danger" fill>
            {joinDetails(`Below target (${target}%)`, formatRecoveryLimit(prediction))}
          </Text>
        </Row>
      )}
      {withPerfectLeadUp && (
        <Text variant="caption" color="muted">
          <Text variant="captionStrong" color={ZONE_APPEARANCE[withPerfectLeadUp.zone].color}>
            {formatShare(withPerfectLeadUp, target)}
          </Text>{" "}
          if you attend everything until then
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tight: { rowGap: 0 }, title: { flexGrow: 1, flexBasis: 125 } });
