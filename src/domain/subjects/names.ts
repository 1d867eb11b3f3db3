import { groupBy, memoizeByReference } from "../collections";
import { normalizeText } from "../input/text";
import type { Subject } from "../schema";

const MINOR_WORDS = new Set(["a", "and", "de", "del", "for", "in", "la", "of", "the", "to", "y"]);
const SHORT_NAME_LENGTH = 4;

/** Equal for names that differ only in case, spacing or Unicode form. */
function getNameKey(name: string): string {
  return normalizeText(name.normalize("NFKC")).toLowerCase();
}

export function findSubjectByName<Item extends { name: string }>(
  subjects: readonly Item[],
  name: string,
): Item | undefined {
  const nameKey = getNameKey(name);
  return subjects.find((subject) => getNameKey(subject.name) === nameKey);
}

export function hasUniqueNames(subjects: readonly { name: string }[]): boolean {
  return new Set(subjects.map((subject) => getNameKey(subject.name))).size === subjects.length;
}

/** Splits into base characters, each with its combining marks. */
export function splitCharacters(text: string): string[] {
  return text.match(/\P{M}\p{M}*/gu) ?? [];
}

/** The code, a short Latin name, the initials ("Theory of Computation" is "TC") or the start of a lone word. */
export function getShortName({ name, code }: Pick<Subject, "name" | "code">): string {
  if (code !== "") return code;
  if (/^[ -~]{1,7}$/.test(name)) return name;

  const words = (name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter(
    (word) => !MINOR_WORDS.has(word.toLowerCase()),
  );
  if (words.length > 1) {
    const initials = words.map((word) => splitCharacters(word)[0]);
    return initials.slice(0, SHORT_NAME_LENGTH).join("").toUpperCase();
  }

  // Course numbers used as names ("CSE0613124") differ only in their last digits.
  const courseNumber = /^([A-Za-z]{1,3})[A-Za-z]*\d*?(\d{1,3})$/.exec(name);
  if (courseNumber) return `${courseNumber[1]}${courseNumber[2]}`;
  return splitCharacters(words[0] ?? name)
    .slice(0, SHORT_NAME_LENGTH)
    .join("");
}

/**
 * Short names by subject id, each distinct. A course and its lab often share a code, so a repeated
 * short name gains the first word that the other subjects lack: "CHY1701" and "CHY1701 Lab".
 */
export const getShortNames = memoizeByReference((subjects: Subject[]): Map<string, string> => {
  const shortNames = new Map<string, string>();
  for (const [shortName, group] of groupBy(subjects, getShortName)) {
    for (const subject of group) {
      const otherWords = group.flatMap((other) => (other === subject ? [] : other.name.split(" ")));
      const uniqueWord = subject.name.split(" ").find((word) => !otherWords.includes(word));
      shortNames.set(
        subject.id,
        group.length > 1 && uniqueWord ? `${shortName} ${uniqueWord}` : shortName,
      );
    }
  }
  return shortNames;
});
