/** From the longest to the shortest. A unit is used once it fits `minCount` times. */
const DURATION_UNITS = [
  { name: "eight-hour lie-in", minutes: 480, minCount: 10, icon: "moon" },
  { name: "two-hour film", minutes: 120, minCount: 2, icon: "film" },
  { name: "twenty-minute nap", minutes: 20, minCount: 2, icon: "bed" },
  { name: "fifteen-second clip", minutes: 0.25, minCount: 1, icon: "phone-portrait" },
] as const;

export type DurationEquivalent = (typeof DURATION_UNITS)[number] & { count: number };

/** Undefined for a duration of 0. */
export function findDurationEquivalent(minuteCount: number): DurationEquivalent | undefined {
  const unit = DURATION_UNITS.find(({ minutes, minCount }) => minuteCount >= minCount * minutes);
  return unit && { ...unit, count: Math.floor(minuteCount / unit.minutes) };
}

/** "50 min", "2.5 h" or "95 h". */
export function formatHours(minuteCount: number): string {
  if (minuteCount > 0 && minuteCount < 60) return `${minuteCount} min`;
  return `${Math.round(minuteCount / 6) / 10} h`;
}
