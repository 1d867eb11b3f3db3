import type { ReactNode } from "react";
import { Dialog } from "./Dialog";

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      actions={[{ label: "Discard", variant: "danger", onPress: onDiscard }]}
      cancelLabel="Keep editing"
      onClose={onClose}
    />
  );
}
