import { useState, type ReactNode } from "react";
import { CodeBox } from "../../components/CodeBox";
import { ImageExporter, type ExportOutcome } from "../../components/ImageExporter";
import { NoSubjectsState } from "../../components/NoSubjectsState";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { Card } from "../../components/UI/Card";
import { ToggleRow } from "../../components/UI/ToggleRow";
import { getQrSettings } from "../../domain/codes/qrCapacity";
import { createSharedTimetable } from "../../domain/codes/sharedTimetable";
import { encodeTimetable } from "../../domain/codes/timetableCode";
import { useIsShortScreen } from "../../hooks/useScreenSize";
import { useActions, useAppData, useStoreValue } from "../../hooks/useStore";
import { createSharingActions } from "../../state/actions/sharing";
import type { ScreenProps } from "../../types/routes";
import { Poster, POSTER_SIZE } from "./components/Poster";
import { QrCard } from "./components/QrCard";
import { SubjectSelection } from "./components/SubjectSelection";

const MESSAGE_INSTRUCTIONS =
  "Copy this whole message. In Leeway, tap Import (on the first screen or in Settings), then Paste.";

export function ShareTimetable({ navigation }: ScreenProps<"ShareTimetable">): ReactNode {
  const data = useAppData();
  const isShortScreen = useIsShortScreen();
  const { shareText } = useActions(createSharingActions);
  const showNotice = useStoreValue((state) => state.showNotice);
  const [excludedSubjectIds, setExcludedSubjectIds] = useState<string[]>([]);
  const [includesCalendar, setIncludesCalendar] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const header = <ScreenHeader title="Share timetable" onBack={navigation.goBack} />;

  if (data.subjects.length === 0) {
    return (
      <Screen header={header}>
        <NoSubjectsState message="Type your timetable once, and your whole class can import it." />
      </Screen>
    );
  }

  const timetable = createSharedTimetable(data, { excludedSubjectIds, includesCalendar });
  const code = encodeTimetable(timetable);
  const title = timetable.title || "My timetable";

  function finishExport(outcome: ExportOutcome): void {
    setIsExporting(false);
    if (outcome === "failed") showNotice("Could not share the image. Try again.", "error");
  }

  const shareButtons = (
    <>
      {getQrSettings(code) && (
        <Button
          icon="share-social"
          label="Share QR image"
          isDisabled={isExporting}
          onPress={() => setIsExporting(true)}
        />
      )}
      <Button
        variant="outline"
        label="Send as a message"
        onPress={() => shareText([title, MESSAGE_INSTRUCTIONS, code].join("\n"))}
      />
    </>
  );

  // On a short screen, fixed buttons would hide part of the QR code.
  return (
    <>
      <Screen header={header} footer={!isShortScreen && shareButtons}>
        <QrCard title={title} timetable={timetable} code={code} />
        {isShortScreen && shareButtons}
        <CodeBox code={code} />
        <Card isList>
          <SubjectSelection excludedIds={excludedSubjectIds} onChange={setExcludedSubjectIds} />
          <ToggleRow
            title="Add dates and holidays"
            detail={
              includesCalendar
                ? "The semester's dates, holidays and swapped days are in the code."
                : undefined
            }
            isOn={includesCalendar}
            onChange={setIncludesCalendar}
          />
        </Card>
      </Screen>
      {isExporting && (
        <ImageExporter
          size={POSTER_SIZE}
          fileName="leeway-timetable.png"
          renderImage={(width) => (
            <Poster width={width} title={title} timetable={timetable} code={code} />
          )}
          onFinished={finishExport}
        />
      )}
    </>
  );
}
