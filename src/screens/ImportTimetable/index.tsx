import type { ReactNode } from "react";
import { CodeReader } from "../../components/CodeReader";
import { useDecodedCode } from "../../components/CodeReader/useDecodedCode";
import { decodeTimetable } from "../../domain/codes/timetableCode";
import { ImportPreview } from "./components/ImportPreview";

export function ImportTimetable(): ReactNode {
  const [timetable, setTimetable] = useDecodedCode(decodeTimetable);
  if (timetable) {
    return <ImportPreview timetable={timetable} onBack={() => setTimetable(undefined)} />;
  }
  return (
    <CodeReader
      title="Import timetable"
      instructions="Use a classmate's QR or code. You see it all before anything changes."
      kind="timetable"
      decode={decodeTimetable}
      onDecoded={setTimetable}
    />
  );
}
