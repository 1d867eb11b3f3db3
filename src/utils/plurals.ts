/** "1 subject", "3 subjects". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatClassCount(count: number): string {
  return formatCount(count, "class", "classes");
}

/** A count that includes weights is in periods wherever some class counts as several. */
export function getWeightedUnit(count: number, isWeighted: boolean): string {
  if (isWeighted) return count === 1 ? "period" : "periods";
  return count === 1 ? "class" : "classes";
}

export function formatWeightedCount(count: number, isWeighted: boolean): string {
  return `${count} ${getWeightedUnit(count, isWeighted)}`;
}
