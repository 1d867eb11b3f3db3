import type { ReactNode } from "react";
import { sortBy } from "../../../domain/collections";
import { parseTimeRangeInput, type TimeRangeInput } from "../../../domain/input/time";
import type { TimeRange } from "../../../domain/times";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { Chip } from "../../UI/Chip";
import { ChipScroller } from "../../UI/ChipScroller";
import { Column } from "../../UI/Layout";
import { Text } from "../../UI/Text";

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
  return (
    <Column gap="sm">
      <Text variant="caption" color="muted">
        Times you already use
      </Text>
      <ChipScroller>
        {[...rangesByLabel].map(([label, range]) => (
          <Chip
            key={label}
            label={label}
            isSelected={range.start === start.value && range.end === end.value}
            onPress={() => onChange(timeFormat.toRangeInput(range))}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
