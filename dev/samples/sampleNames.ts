export const SAMPLE_NAMES = [
  "mid-semester",
  "catch-up",
  "ghost",
  "rebel",
  "strategist",
  "scholar",
  "legend",
  "long-names",
  "chinese",
  "one-subject",
  "one-record",
  "baseline-only",
  "no-absences",
  "all-cancelled",
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];
