import type { ReactNode } from "react";
import type { EditScope } from "../../../domain/schedule/slotEdits";
import { getEffectiveDate } from "../../../domain/schedule/slotHistory";
import type { Slot } from "../../../domain/schema";
import { useAppData, useToday } from "../../../hooks/useStore";
import { formatIsoDate } from "../../../utils/dateText";
import { Dialog } from "../Dialog";

const SCOPE_BUTTONS = {
  future: { label: "From today on", variant: "primary" },
  always: { label: "It was always like this", variant: "outline" },
} as const;

interface EditScopeDialogProps {
  slot: Slot;
  scopes: readonly EditScope[];
  onSelect: (scope: EditScope) => void;
  onClose: () => void;
}

export function EditScopeDialog({
  slot,
  scopes,
  onSelect,
  onClose,
}: EditScopeDialogProps): ReactNode {
  const today = useToday();
  const effectiveDate = getEffectiveDate(useAppData(), [slot], today);
  const sentences = [
    "A change from today leaves earlier classes and their records as they were.",
    effectiveDate > today &&
      `It begins on ${formatIsoDate(effectiveDate, "medium")}, after this class's last record.`,
    scopes.includes("always") && "If it was always like this, its records are corrected too.",
  ];

  return (
    <Dialog
      title="When does this change apply?"
      message={sentences.filter(Boolean).join(" ")}
      actions={scopes.map((scope) => ({ ...SCOPE_BUTTONS[scope], onPress: () => onSelect(scope) }))}
      onClose={onClose}
    />
  );
}
