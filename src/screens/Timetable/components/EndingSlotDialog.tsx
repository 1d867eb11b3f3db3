import type { ReactNode } from "react";
import { Dialog } from "../../../components/Modals/Dialog";
import type { IsoDate } from "../../../domain/dates";
import { formatIsoDate } from "../../../utils/dateText";

interface EndingSlotDialogProps {
  until: IsoDate;
  onDelete: () => void;
  onClose: () => void;
}

export function EndingSlotDialog({ until, onDelete, onClose }: EndingSlotDialogProps): ReactNode {
  return (
    <Dialog
      title={`Runs until ${formatIsoDate(until, "medium")}`}
      message="A change to your timetable ends this class then."
      actions={[{ label: "Delete it now", variant: "danger", onPress: onDelete }]}
      onClose={onClose}
    />
  );
}
