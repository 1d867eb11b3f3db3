import { useState, type ReactNode } from "react";
import { removeDuplicates, sortBy } from "../../domain/collections";
import type { IsoDate } from "../../domain/dates";
import { getSessionsOn } from "../../domain/schedule/occurrences";
import { findHoliday } from "../../domain/schedule/schedule";
import { getSubject } from "../../domain/subjects/lookup";
import { useAppData } from "../../hooks/useStore";
import { useTimeFormat } from "../../hooks/useTimeFormat";
import { formatIsoDate } from "../../utils/dateText";
import { formatList, joinDetails } from "../../utils/lists";
import { formatCount } from "../../utils/plurals";
import { STATUS_APPEARANCE } from "../appearance";
import { InlineMessage } from "../UI/InlineMessage";
import { Column } from "../UI/Layout";
import { Text } from "../UI/Text";
import { Dialog } from "./Dialog";
import { NameSheet } from "./NameSheet";

interface HolidaySheetProps {
  dates: readonly IsoDate[];
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Takes the holiday's name, and confirms each record that it would clear. */
export function HolidaySheet({ dates, onSubmit, onClose }: HolidaySheetProps): ReactNode {
  const data = useAppData();
  const { formatRange } = useTimeFormat();
  const [pendingName, setPendingName] = useState<string | null>(null);
  const sessions = sortBy(
    dates.flatMap((date) => getSessionsOn(data, date)),
    ({ date, start }) => date + start,
  );
  const replacedNames = removeDuplicates(
    dates.flatMap((date) => findHoliday(data, date)?.name ?? []),
  );
  const onlyDate = dates.length === 1 ? dates[0] : undefined;

  return (
    <NameSheet
      title="New holiday"
      subtitle={onlyDate ? formatIsoDate(onlyDate, "long") : formatCount(dates.length, "day")}
      label="Holiday name"
      placeholder="Such as College fest"
      onSubmit={sessions.length > 0 ? setPendingName : onSubmit}
      onClose={onClose}
    >
      {replacedNames.length > 0 && (
        <InlineMessage
          tone="warning"
          text={`These days include ${formatList(replacedNames)}, which will take the new name.`}
        />
      )}
      {pendingName !== null && (
        <Dialog
          title={`Clear ${formatCount(sessions.length, "record")}?`}
          message="No attendance is expected on a holiday, so saving it clears:"
          actions={[
            { label: "Clear and save", variant: "danger", onPress: () => onSubmit(pendingName) },
          ]}
          onClose={() => setPendingName(null)}
        >
          <Column role="list" gap="sm">
            {sessions.map((session) => (
              <Column key={session.id} role="listitem">
                <Text variant="labelStrong">{getSubject(data, session.subjectId).name}</Text>
                <Text variant="caption" color="muted">
                  {joinDetails(
                    formatIsoDate(session.date, "medium"),
                    formatRange(session),
                    STATUS_APPEARANCE[session.status].label,
                  )}
                </Text>
              </Column>
            ))}
          </Column>
        </Dialog>
      )}
    </NameSheet>
  );
}
