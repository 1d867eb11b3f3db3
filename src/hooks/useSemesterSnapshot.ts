import { useState } from "react";
import { openArchivedSemester } from "../domain/codes/archive";
import type { AppData } from "../domain/schema";
import { useServices } from "./contexts";

function getSemesterData(data: AppData, archiveId: string | undefined): AppData {
  if (archiveId === undefined) return data;
  const archived = data.archive.find(({ id }) => id === archiveId);
  const archivedData = archived && openArchivedSemester(archived, data.profile);
  if (!archivedData) throw new Error(`No readable archived semester has id "${archiveId}"`);
  return archivedData;
}

/** A past semester or, without `archiveId`, the current one as it was when the screen opened. */
export function useSemesterSnapshot(archiveId: string | undefined): AppData {
  const { store } = useServices();
  const [data] = useState(() => getSemesterData(store.getState().data, archiveId));
  return data;
}
