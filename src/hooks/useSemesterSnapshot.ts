import { useState } from "react";
import type { AppData } from "../domain/schema";
import { useServices } from "./contexts";

/** The semester as it was when the screen opened. */
export function useSemesterSnapshot(archiveId: string | undefined): AppData {
  const { store } = useServices();
  const [data] = useState(() => store.getState().data);
  return data;
}
