import type { CollectionName } from "../domain/schema";

export const FORMAT_VERSION = 1;

export type StoredName = CollectionName | "version" | "journal";

export function getStorageKey(name: StoredName): string {
  return `leeway:${name}`;
}

/** Where an unreadable value is copied. `copyIndex` keeps an earlier copy from being overwritten. */
export function getUnreadableCopyKey(name: StoredName, copyIndex: number): string {
  return `leeway:unreadable:${name}:${copyIndex}`;
}
