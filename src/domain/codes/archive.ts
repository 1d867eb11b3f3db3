import * as v from "valibot";
import { decodeBody, encodeBody } from "./compression";
import { packSemester, unpackSemester } from "./packedSemester";
import type { AppData, ArchivedSemester, Profile } from "../schema";

const ArchiveBodySchema = v.strictTuple([v.array(v.unknown()), v.array(v.unknown())]);

export function createArchivedSemester(id: string, data: AppData): ArchivedSemester {
  const { content, editTimes } = packSemester(data);
  return { id, packed: encodeBody([content, editTimes]) };
}

/** The past semester as app data, under the student's current profile. Null if it is damaged. */
export function openArchivedSemester(
  { packed }: ArchivedSemester,
  profile: Profile,
): AppData | null {
  try {
    const [content, editTimes] = v.parse(ArchiveBodySchema, decodeBody(packed));
    return unpackSemester({ content, editTimes }, profile);
  } catch {
    return null;
  }
}
