import { useState, type ReactNode } from "react";
import { BatchDialog } from "../../../components/Modals/BatchDialog";
import { IconTile } from "../../../components/UI/IconTile";
import { ListRow } from "../../../components/UI/ListRow";
import { listBatches } from "../../../domain/schedule/batches";
import { isOpenSlot } from "../../../domain/schedule/schedule";
import { useActions, useAppData } from "../../../hooks/useStore";
import { createSettingsActions } from "../../../state/actions/settings";

export function BatchRow(): ReactNode {
  const { slots, semester } = useAppData();
  const { selectBatch } = useActions(createSettingsActions);
  const [isChoosing, setIsChoosing] = useState(false);
  const batches = listBatches(slots.filter(isOpenSlot));
  if (batches.length === 0) return null;

  return (
    <>
      <ListRow
        title="Your batch"
        detail={semester.batch || "Not chosen"}
        leading={<IconTile icon="people" color="accent" />}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <BatchDialog
          batches={batches}
          value={semester.batch}
          onSelect={(batch) => {
            selectBatch(batch);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
