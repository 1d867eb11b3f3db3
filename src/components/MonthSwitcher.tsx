import type { ReactNode } from "react";
import { shiftMonth, type IsoDate } from "../domain/dates";
import { formatIsoDate } from "../utils/dateText";
import { IconButton } from "./UI/IconButton";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

interface MonthSwitcherProps {
  /** The first day of the month. */
  month: IsoDate;
  onChange: (month: IsoDate) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactNode {
  return (
    <Row>
      <IconButton
        isRepeatable
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="titleSmall" align="center" fill>
        {formatIsoDate(month, "monthYear")}
      </Text>
      <IconButton
        isRepeatable
        icon="chevron-forward"
        label="Next month"
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
