import type { Slot } from "../domain/schema";
import { joinDetails } from "./lists";

/** A bare identifier such as "204" or "C" takes the prefix. A name such as "Lab 3" does not. */
function prefixIdentifier(prefix: string, text: string): string {
  const isIdentifier = /^([A-Za-z]{1,2}|[\w-]*\d[\w-]*)$/.test(text);
  const hasPrefix = text.toLowerCase().includes(prefix.toLowerCase());
  return isIdentifier && !hasPrefix ? `${prefix} ${text}` : text;
}

/** "Room 204 · Block C". Empty when the slot has neither. */
export function formatLocation({ room, block }: Pick<Slot, "room" | "block">): string {
  return joinDetails(prefixIdentifier("Room", room), prefixIdentifier("Block", block));
}
