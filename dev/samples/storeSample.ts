import { FORMAT_VERSION, getStorageKey } from "../../src/db/keys";
import { toIsoDate } from "../../src/domain/dates";
import { COLLECTION_NAMES, type AppData } from "../../src/domain/schema";
import type { Device } from "../../src/types/device";
import { SAMPLES } from ".";
import { SAMPLE_NAMES } from "./sampleNames";

/** The keys and values that storage holds for `data`. */
export function toStorageEntries(data: AppData): [key: string, value: string][] {
  return [
    [getStorageKey("version"), String(FORMAT_VERSION)],
    ...COLLECTION_NAMES.map((name): [string, string] => [
      getStorageKey(name),
      JSON.stringify(data[name]),
    ]),
  ];
}

export async function storeSample(
  requestedName: string,
  { storage, clock }: Pick<Device, "storage" | "clock">,
): Promise<void> {
  const name = SAMPLE_NAMES.find((sampleName) => sampleName === requestedName);
  if (!name)
    throw new Error(
      `Unknown sample "${requestedName}". Expected one of: ${SAMPLE_NAMES.join(", ")}`,
    );

  const data = SAMPLES[name](toIsoDate(clock.now()));
  await storage.remove(getStorageKey("journal"));
  for (const [key, value] of toStorageEntries(data)) await storage.set(key, value);
}
