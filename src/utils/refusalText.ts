import { LIMITS } from "../constants/limits";
import type { CodeKind, RefusalCause } from "../domain/codes/frame";

const CAUSE_TEXTS: Record<Exclude<RefusalCause, "otherKind">, string> = {
  notFound: "No code found. A Leeway code starts with ATT1 or ATB1.",
  truncated: "The code is cut short. Copy it again, right to its end.",
  damaged: "The code is damaged. Ask for it to be sent again.",
  newerVersion: "The code was made by a newer version of Leeway. Update the app to open it.",
  tooLarge:
    `It is too large. Leeway reads at most ${LIMITS.pastedCharacters.toLocaleString("en-US")} characters ` +
    `(4 MB unpacked), ${LIMITS.subjects} subjects, ${LIMITS.slots} weekly classes and ` +
    `${LIMITS.sessions.toLocaleString("en-US")} records a semester.`,
};

export function describeRefusal(cause: RefusalCause, expectedKind: CodeKind): string {
  if (cause !== "otherKind") return CAUSE_TEXTS[cause];
  return expectedKind === "timetable"
    ? "This is a backup code, not a timetable."
    : "This is a timetable code, not a backup.";
}
