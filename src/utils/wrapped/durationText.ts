/** From the longest to the shortest. */
const DURATION_UNITS = [
  { name: "two-hour film", minutes: 120, icon: "film" },
  { name: "twenty-minute nap", minutes: 20, icon: "bed" },
  { name: "three-minute song", minutes: 3, icon: "musical-notes" },
  { name: "fifteen-second clip", minutes: 0.25, icon: "phone-portrait" },
] as const;

export type DurationEquivalent = (typeof DURATION_UNITS)[number] & { count: number };

/** The longest everyday unit that fits at least twice. Undefined for a duration of 0. */
export function findDurationEquivalent(minuteCount: number): DurationEquivalent | undefined {
  const unit = DURATION_UNITS.find(({ minutes }) => minuteCount >= 2 * minutes);
  return unit && { ...unit, count: Math.floor(minuteCount / unit.minutes) };
}

/** "50 min", "2.5 h" or "95 h". */
export function formatHours(minuteCount: number): string {
  if (minuteCount > 0 && minuteCount < 60) return `${minuteCount} min`;
  return `${Math.round(minuteCount / 6) / 10} h`;
}
