import * as v from "valibot";
import { LIMITS } from "../../constants/limits";
import type { AppData } from "../schema";
import { createArchivedSemester, readPackedSemester } from "./archive";
import { SizeLimitError } from "./compression";
import { decodeCode, encodeCode, type DecodeResult } from "./frame";
import { packSemester, unpackSemester } from "./packedSemester";
import { getItemAt, toId } from "./packing";
import { getQrSettings } from "./qrCapacity";

const PayloadSchema = v.strictTuple([
  v.strictTuple([
    v.pipe(v.string(), v.nonEmpty()),
    v.picklist(["dark", "light"]),
    v.boolean(),
    v.string(),
    v.string(),
    v.string(),
  ]),
  v.array(v.unknown()),
  v.optional(v.strictTuple([v.nullable(v.string()), v.array(v.unknown())])),
]);

export interface BackupCodes {
  /** Holds everything. */
  text: string;
  /** `text` where it fits a QR code, or else `text` without its last section, or else null. */
  qr: string | null;
  /** Past semesters that are damaged in storage, and so are not in the backup. */
  damagedSemesterCount: number;
}

export interface DecodedBackup {
  data: AppData;
  /** False for a QR code that left out the photo and the edit times. */
  isComplete: boolean;
}

function createBackupCodes(data: AppData): BackupCodes {
  const { name, theme, reminderEnabled, reminderTime, lastCatchUpDate, lastCatchUpTime, photoUri } =
    data.profile;
  const pastSemesters = data.archive.flatMap((archived) => readPackedSemester(archived) ?? []);
  const semesters = [packSemester(data), ...pastSemesters];
  const sections = [
    [name, theme, reminderEnabled, reminderTime, lastCatchUpDate, lastCatchUpTime],
    semesters.map((semester) => semester.content),
  ];
  const lastSection = [photoUri, semesters.map((semester) => semester.editTimes)];

  const text = encodeCode("backup", [...sections, lastSection]);
  const qrCandidate = getQrSettings(text) ? text : encodeCode("backup", sections);
  const qr = getQrSettings(qrCandidate) ? qrCandidate : null;
  return { text, qr, damagedSemesterCount: data.archive.length - pastSemesters.length };
}

/** Null when the backup would be too large for `decodeBackup`. */
export function encodeBackup(data: AppData): BackupCodes | null {
  try {
    return createBackupCodes(data);
  } catch (error) {
    if (error instanceof SizeLimitError) return null;
    throw error;
  }
}

function parsePayload(payload: unknown): DecodedBackup {
  const [profileRow, contents, lastSection] = v.parse(PayloadSchema, payload, { abortEarly: true });
  if (contents.length > LIMITS.archivedSemesters + 1) {
    throw new SizeLimitError(
      `Semester count ${contents.length} exceeds ${LIMITS.archivedSemesters + 1}`,
    );
  }

  const [name, theme, reminderEnabled, reminderTime, lastCatchUpDate, lastCatchUpTime] = profileRow;
  const [photoUri, editTimeLists] = lastSection ?? [null, []];
  const profile = {
    id: toId(0),
    name,
    photoUri,
    theme,
    reminderEnabled,
    reminderTime,
    lastCatchUpDate,
    lastCatchUpTime,
  };
  const packedSemesters = contents.map((content, index) => ({
    content,
    editTimes: editTimeLists[index] ?? null,
  }));

  // Past semesters are unpacked only to validate them.
  const semesters = packedSemesters.map((packed) => unpackSemester(packed, profile));
  const archive = packedSemesters
    .slice(1)
    .map((packed, index) => createArchivedSemester(toId(index), packed));
  return { data: { ...getItemAt(semesters, 0), archive }, isComplete: lastSection !== undefined };
}

export function decodeBackup(text: string): DecodeResult<DecodedBackup> {
  return decodeCode("backup", text, parsePayload);
}
