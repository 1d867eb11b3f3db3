import type { ReactNode } from "react";
import { CodeBox } from "../../components/CodeBox";
import { QrCode } from "../../components/QrCode";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { EmptyState } from "../../components/UI/EmptyState";
import { HeroCard } from "../../components/UI/HeroCard";
import { InlineMessage } from "../../components/UI/InlineMessage";
import { Column } from "../../components/UI/Layout";
import { Text } from "../../components/UI/Text";
import { encodeBackup, type BackupCodes } from "../../domain/codes/backupCode";
import { useActions, useAppData, useToday } from "../../hooks/useStore";
import { createSharingActions } from "../../state/actions/sharing";
import type { ScreenProps } from "../../types/routes";
import { joinDetails } from "../../utils/lists";
import { formatCount } from "../../utils/plurals";

function describeQrContent({ text, qr }: BackupCodes): string {
  if (qr === null) {
    return "This backup is too big for one QR, which holds about one semester. Use the text code or the file.";
  }
  if (qr === text) return "On the other phone, open Restore backup and scan this.";
  return "To fit, the QR leaves out your photo and the times of your edits. The text code and the file hold everything.";
}

export function Backup({ navigation }: ScreenProps<"Backup">): ReactNode {
  const data = useAppData();
  const today = useToday();
  const { saveTextFile } = useActions(createSharingActions);
  const codes = encodeBackup(data);
  const header = <ScreenHeader title="Back up" onBack={navigation.goBack} />;

  if (!codes) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="warning"
          color="warning"
          title="Too large to back up"
          message="A backup holds at most 1,000,000 characters. Delete a past semester to make room."
        >
          <Button label="Past semesters" onPress={() => navigation.navigate("PastSemesters")} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {codes.damagedSemesterCount > 0 && (
        <InlineMessage
          tone="warning"
          text={`${formatCount(codes.damagedSemesterCount, "past semester is", "past semesters are")} damaged and not in this backup.`}
        />
      )}
      <HeroCard>
        <Column>
          <Text variant="title" align="center">
            Everything in one code
          </Text>
          <Text variant="label" color="muted" align="center">
            {joinDetails(
              formatCount(data.subjects.length, "subject"),
              formatCount(data.sessions.length, "record"),
              data.archive.length > 0 && formatCount(data.archive.length, "past semester"),
            )}
          </Text>
        </Column>
        {codes.qr !== null && <QrCode code={codes.qr} />}
        <InlineMessage text={describeQrContent(codes)} />
      </HeroCard>
      <CodeBox code={codes.text} />
      <Button
        icon="download-outline"
        label="Save as file"
        onPress={() => saveTextFile(`leeway-backup-${today}.txt`, `${codes.text}\n`)}
      />
      <InlineMessage
        icon="lock-closed-outline"
        text="Anyone with this code can read your attendance. For classmates, use Share timetable."
      />
    </Screen>
  );
}
