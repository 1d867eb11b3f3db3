import type { ReactNode } from "react";
import { STATUSES, type Status } from "../../domain/schema";
import { STATUS_APPEARANCE } from "../appearance";
import type { ButtonProps } from "../UI/Button";
import { Dialog } from "./Dialog";

interface MarkAllDialogProps {
  title: string;
  message: string;
  onSelect: (status: Status) => void;
  extraActions?: readonly ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

export function MarkAllDialog({
  onSelect,
  extraActions = [],
  ...props
}: MarkAllDialogProps): ReactNode {
  const statusActions = STATUSES.map((status): ButtonProps => ({
    label: `All ${status}`,
    icon: STATUS_APPEARANCE[status].icon,
    variant: status === "present" ? "primary" : "tonal",
    onPress() {
      onSelect(status);
      props.onClose();
    },
  }));
  return <Dialog actions={[...statusActions, ...extraActions]} {...props} />;
}
