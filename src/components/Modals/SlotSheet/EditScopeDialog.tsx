import type { ReactNode } from "react";
import type { IsoDate } from "../../../domain/dates";
import type { EditScope } from "../../../domain/schedule/slotEdits";
import { useToday } from "../../../hooks/useStore";
import { formatIsoDate } from "../../../utils/dateText";
import { joinSentences } from "../../../utils/lists";
import { Dialog } from "../Dialog";

const SCOPE_BUTTONS = {
  future: { label: "From today on", variant: "primary" },
  always: { label: "It was always like this", variant: "outline" },
} as const;

interface EditScopeDialogProps {
  changeDate: IsoDate;
  scopes: readonly EditScope[];
  onSelect: (scope: EditScope) => void;
  onClose: () => void;
}

export function EditScopeDialog({
  changeDate,
  scopes,
  onSelect,
  onClose,
}: EditScopeDialogProps): ReactNode {
  const today = useToday();
  const sentences = [
    "A change from today leaves earlier classes and their records as they were.",
    changeDate > today && `This one begins on ${formatIsoDate(changeDate, "medium")}.`,
    scopes.includes("always") && "If it was always like this, its records are corrected too.",
  ];

  return (
    <Dialog
      title="When does this change apply?"
      message={joinSentences(...sentences)}
      actions={scopes.map((scope) => ({ ...SCOPE_BUTTONS[scope], onPress: () => onSelect(scope) }))}
      onClose={onClose}
    />
  );
}
