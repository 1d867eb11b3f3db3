import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SubjectTitle } from "../../../components/SubjectTitle";
import { Card } from "../../../components/UI/Card";
import { ColorDot } from "../../../components/UI/ColorDot";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Column, Row } from "../../../components/UI/Layout";
import { SegmentedControl } from "../../../components/UI/SegmentedControl";
import { Text } from "../../../components/UI/Text";
import { ToggleRow } from "../../../components/UI/ToggleRow";
import { SPACE } from "../../../constants/tokens";
import type { SubjectComparison } from "../../../domain/importing/compare";
import type { AppData } from "../../../domain/schema";
import { getSubjectSessions } from "../../../domain/subjects/lookup";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { describeSlotChanges, formatSubjectDays } from "../../../utils/importText";
import { formatCount } from "../../../utils/plurals";

const REPLACE_CHOICES = [
  { value: true, label: "Replace" },
  { value: false, label: "Skip" },
];

interface SubjectComparisonsProps {
  comparisons: readonly SubjectComparison[];
  data: AppData;
  excludedNames: readonly string[];
  onChange: (excludedNames: string[]) => void;
}

export function SubjectComparisons({
  comparisons,
  data,
  excludedNames,
  onChange,
}: SubjectComparisonsProps): ReactNode {
  const { formatTime } = useTimeFormat();
  const unchanged = comparisons.filter(({ kind }) => kind !== "changed");

  function setIncluded(name: string, isIncluded: boolean): void {
    const otherNames = excludedNames.filter((other) => other !== name);
    onChange(isIncluded ? otherNames : [...otherNames, name]);
  }

  function renderChangedSubject(comparison: SubjectComparison): ReactNode {
    if (comparison.kind !== "changed") return null;
    const { shared, subject, changes } = comparison;
    const recordCount = getSubjectSessions(data, subject.id).length;
    return (
      <Card key={shared.name}>
        <Row>
          <SubjectTitle fill subject={subject} />
          <Text variant="captionStrong" color="warning">
            Changed
          </Text>
        </Row>
        <Column role="list">
          {describeSlotChanges(changes, formatTime).map((sentence, index) => (
            <Text key={index} role="listitem" variant="label">
              {sentence}
            </Text>
          ))}
        </Column>
        {recordCount > 0 && (
          <InlineMessage
            icon="shield-checkmark-outline"
            text={`Your ${formatCount(recordCount, "recorded class is", "recorded classes are")} kept`}
          />
        )}
        <SegmentedControl
          label={subject.name}
          choices={REPLACE_CHOICES}
          value={!excludedNames.includes(shared.name)}
          onChange={(isIncluded) => setIncluded(shared.name, isIncluded)}
        />
      </Card>
    );
  }

  function renderUnchangedSubject(comparison: SubjectComparison): ReactNode {
    const { shared } = comparison;
    if (comparison.kind !== "new") {
      return (
        <Row key={shared.name} gap="md" style={styles.sameRow}>
          <ColorDot color={shared.color} />
          <Text variant="bodyStrong" fill>
            {shared.name}
          </Text>
          <Text variant="caption" color="muted">
            Same as yours
          </Text>
        </Row>
      );
    }
    return (
      <ToggleRow
        key={shared.name}
        role="checkbox"
        title={shared.name}
        detail={
          comparison.probableDuplicate
            ? `Looks like your ${comparison.probableDuplicate.name}`
            : formatSubjectDays(shared)
        }
        leading={<ColorDot color={shared.color} />}
        badge={
          <Text variant="captionStrong" color="success">
            New
          </Text>
        }
        isOn={!excludedNames.includes(shared.name)}
        onChange={(isIncluded) => setIncluded(shared.name, isIncluded)}
      />
    );
  }

  return (
    <>
      {comparisons.map(renderChangedSubject)}
      {unchanged.length > 0 && <Card isList>{unchanged.map(renderUnchangedSubject)}</Card>}
    </>
  );
}

const styles = StyleSheet.create({ sameRow: { paddingVertical: SPACE.md } });
