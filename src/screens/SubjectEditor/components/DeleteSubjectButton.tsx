import { useState, type ReactNode } from "react";
import { Dialog } from "../../../components/Modals/Dialog";
import { Button } from "../../../components/UI/Button";
import type { Subject } from "../../../domain/schema";
import { getSubjectSessions } from "../../../domain/subjects/lookup";
import { useActions, useAppData } from "../../../hooks/useStore";
import { createSubjectActions } from "../../../state/actions/subjects";
import { formatCount } from "../../../utils/plurals";

interface DeleteSubjectButtonProps {
  subject: Subject;
  onDeleted: () => void;
}

export function DeleteSubjectButton({ subject, onDeleted }: DeleteSubjectButtonProps): ReactNode {
  const data = useAppData();
  const { removeSubject } = useActions(createSubjectActions);
  const [isConfirming, setIsConfirming] = useState(false);
  const recordCount = getSubjectSessions(data, subject.id).length;

  function confirmDeletion(): void {
    removeSubject(subject);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerLink"
        icon="trash-outline"
        label="Delete subject"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Delete ${subject.name}?`}
          message={`Its weekly classes and ${formatCount(recordCount, "record")} go with it.`}
          actions={[{ label: "Delete", variant: "danger", onPress: confirmDeletion }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
