import type { ReactNode } from "react";
import { describeSession, STATUS_APPEARANCE } from "../../../components/appearance";
import { Card } from "../../../components/UI/Card";
import { IconTile } from "../../../components/UI/IconTile";
import { ListRow } from "../../../components/UI/ListRow";
import { isInBaseline } from "../../../domain/attendance/baseline";
import type { IsoDate } from "../../../domain/dates";
import type { Session, Subject } from "../../../domain/schema";
import { useTimeFormat } from "../../../hooks/useTimeFormat";
import { formatIsoDate } from "../../../utils/dateText";
import { joinDetails } from "../../../utils/lists";

interface RecordRowProps {
  subject: Subject;
  session: Session;
  onPressDate: (date: IsoDate) => void;
}

export function RecordRow({ subject, session, onPressDate }: RecordRowProps): ReactNode {
  const { formatRange } = useTimeFormat();
  const { icon, color } = STATUS_APPEARANCE[session.status];
  return (
    <Card isList>
      <ListRow
        title={formatIsoDate(session.date, "medium")}
        detail={joinDetails(
          formatRange(session),
          describeSession(session),
          session.weight > 1 && `Counts as ${session.weight}`,
          isInBaseline(subject, session.date) && "Inside the portal's numbers",
        )}
        leading={<IconTile icon={icon} color={color} />}
        onPress={() => onPressDate(session.date)}
      />
    </Card>
  );
}
