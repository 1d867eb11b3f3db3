/** Returns a function that yields short ids, each distinct from the others and from `usedIds`. */
export function createIdGenerator(usedIds: readonly (string | null)[]): () => string {
  const usedIdSet = new Set(usedIds);
  let counter = usedIdSet.size;
  return () => {
    do {
      counter += 1;
    } while (usedIdSet.has(counter.toString(36)));
    return counter.toString(36);
  };
}
