import { useState } from "react";
import type { UndoOffer } from "../state/store";
import { useStoreValue } from "./useStore";

/**
 * The Undo offer, unless it was made before the caller mounted and `includesEarlier` is false.
 * Undoing an earlier change would leave an open form holding data that no longer exists.
 */
export function useUndoOffer(includesEarlier: boolean): UndoOffer | null {
  const undoOffer = useStoreValue((state) => state.undoOffer);
  const [offerAtMount] = useState(undoOffer);
  return includesEarlier || undoOffer !== offerAtMount ? undoOffer : null;
}
