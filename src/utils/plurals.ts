/** "1 subject", "3 subjects". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatClassCount(count: number): string {
  return formatCount(count, "class", "classes");
}

/** For a count that includes weights: it is in periods wherever some class counts as several. */
export function formatWeightedCount(count: number, isWeighted: boolean): string {
  return isWeighted ? formatCount(count, "period") : formatClassCount(count);
}
