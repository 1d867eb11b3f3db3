import { useState, type ReactNode } from "react";
import { NameSheet } from "../../../components/Modals/NameSheet";
import { Button } from "../../../components/UI/Button";
import { Card } from "../../../components/UI/Card";
import { Icon } from "../../../components/UI/Icon";
import { ListRow } from "../../../components/UI/ListRow";
import { listDates } from "../../../domain/dates";
import type { HolidayRun } from "../../../domain/schedule/holidayRuns";
import { useActions } from "../../../hooks/useStore";
import { createCalendarActions } from "../../../state/actions/calendar";
import { formatDateRange } from "../../../utils/dateText";

export function HolidayList({ runs }: { runs: readonly HolidayRun[] }): ReactNode {
  const { saveHoliday, removeHoliday } = useActions(createCalendarActions);
  const [editedRun, setEditedRun] = useState<HolidayRun | null>(null);
  if (runs.length === 0) return null;

  return (
    <Card isList>
      {runs.map((run) => (
        <ListRow
          key={run.startDate}
          title={run.name}
          detail={formatDateRange(run.startDate, run.endDate, "medium")}
          leading={<Icon name="sunny-outline" size={24} color="secondary" />}
          onPress={() => setEditedRun(run)}
        />
      ))}
      {editedRun && (
        <NameSheet
          title="Edit holiday"
          subtitle={formatDateRange(editedRun.startDate, editedRun.endDate, "medium")}
          label="Holiday name"
          initialName={editedRun.name}
          onSubmit={(name) => {
            saveHoliday(listDates(editedRun.startDate, editedRun.endDate), name);
            setEditedRun(null);
          }}
          onClose={() => setEditedRun(null)}
        >
          <Button
            variant="dangerLink"
            icon="trash-outline"
            label="Delete holiday"
            onPress={() => {
              removeHoliday(editedRun);
              setEditedRun(null);
            }}
          />
        </NameSheet>
      )}
    </Card>
  );
}
