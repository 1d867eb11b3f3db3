import * as v from "valibot";
import type { AppData, ArchivedSemester, Profile } from "../schema";
import { decodeCode, encodeCode } from "./frame";
import { unpackSemester, type PackedSemester } from "./packedSemester";

// A past semester is stored in a backup's frame. Its checksum shows damage without unpacking it.

const PayloadSchema = v.strictTuple([v.array(v.unknown()), v.nullable(v.array(v.unknown()))]);

function parsePayload(payload: unknown): PackedSemester {
  const [content, editTimes] = v.parse(PayloadSchema, payload);
  return { content, editTimes };
}

export function createArchivedSemester(
  id: string,
  { content, editTimes }: PackedSemester,
): ArchivedSemester {
  return { id, packed: encodeCode("backup", [content, editTimes]) };
}

/** Undefined if the semester is damaged. */
export function readPackedSemester({ packed }: ArchivedSemester): PackedSemester | undefined {
  return decodeCode("backup", packed, parsePayload).value;
}

/** The past semester as app data, under the student's current profile. Undefined if it is damaged. */
export function openArchivedSemester(
  { packed }: ArchivedSemester,
  profile: Profile,
): AppData | undefined {
  return decodeCode("backup", packed, (payload) => unpackSemester(parsePayload(payload), profile))
    .value;
}
