import type { ReactNode } from "react";
import { sortBy } from "../../../domain/collections";
import { parseTimeRangeInput, type TimeRangeInput } from "../../../domain/input/time";
import type { TimeRange } from "../../../domain/times";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { Chip } from "../../UI/Chip";
import { ChipScroller } from "../../UI/ChipScroller";
import { Column, Row } from "../../UI/Layout";
import { Text } from "../../UI/Text";

const VISIBLE_CHIPS_PER_ROW = 3;

interface UsedTimeChipsProps {
  ranges: readonly TimeRange[];
  value: TimeRangeInput;
  onChange: (value: TimeRangeInput) => void;
}

export function UsedTimeChips({ ranges, value, onChange }: UsedTimeChipsProps): ReactNode {
  const timeFormat = useTimeFormat();
  const { start, end } = parseTimeRangeInput(value);
  const rangesByLabel = new Map(
    sortBy(ranges, (range) => range.start + range.end).map((range) => [
      timeFormat.formatRange(range),
      range,
    ]),
  );

  if (rangesByLabel.size === 0) return null;

  const chips = [...rangesByLabel].map(([label, range]) => (
    <Chip
      key={label}
      label={label}
      isSelected={range.start === start.value && range.end === end.value}
      onPress={() => onChange(timeFormat.toRangeInput(range))}
    />
  ));
  const firstRowLength = Math.max(VISIBLE_CHIPS_PER_ROW, Math.ceil(chips.length / 2));

  return (
    <Column gap="sm">
      <Text variant="caption" color="muted">
        Times you already use
      </Text>
      <ChipScroller>
        <Column>
          <Row gap="xs">{chips.slice(0, firstRowLength)}</Row>
          <Row gap="xs">{chips.slice(firstRowLength)}</Row>
        </Column>
      </ChipScroller>
    </Column>
  );
}
