export const LIMITS = {
  subjects: 60,
  slots: 600,
  sessions: 8_000,
  /** Holidays, and separately swaps. More than the longest semester has days. */
  calendarEntries: 1_000,
  semesterMonths: 18,
  archivedSemesters: 20,
  nameLength: 40,
  codeLength: 8,
  locationLength: 40,
  batchLength: 12,
  weight: 6,
  baselineCount: 9_999,
  photoCharacters: 200_000,
  pastedCharacters: 1_000_000,
  inflatedBytes: 4 * 1024 * 1024,
} as const;
