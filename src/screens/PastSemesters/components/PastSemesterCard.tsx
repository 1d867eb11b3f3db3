import { useState, type ReactNode } from "react";
import { Character } from "../../../components/Character";
import { Dialog } from "../../../components/Modals/Dialog";
import { Percentage } from "../../../components/Percentage";
import { Button } from "../../../components/UI/Button";
import { Card } from "../../../components/UI/Card";
import { IconButton } from "../../../components/UI/IconButton";
import { Column, Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { summarizeSemester } from "../../../domain/attendance/summary";
import { openArchivedSemester } from "../../../domain/codes/archive";
import type { AppData, ArchivedSemester } from "../../../domain/schema";
import { getPersona } from "../../../domain/wrapped/persona";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useActions, useAppData } from "../../../hooks/useStore";
import { createArchiveActions } from "../../../state/actions/archive";
import { formatMonthRange } from "../../../utils/dateText";
import { joinDetails } from "../../../utils/lists";
import { formatCount } from "../../../utils/plurals";

export function PastSemesterCard({ archived }: { archived: ArchivedSemester }): ReactNode {
  const navigation = useAppNavigation();
  const { profile } = useAppData();
  const { deletePastSemester } = useActions(createArchiveActions);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const data = openArchivedSemester(archived, profile);
  const archiveId = archived.id;

  return (
    <Card gap="md">
      {data && <SemesterHeadline data={data} />}
      <Row>
        {data ? (
          <>
            <Button
              fill
              variant="tonal"
              label="Wrapped"
              onPress={() => navigation.navigate("Wrapped", { archiveId })}
            />
            <Button
              fill
              variant="tonal"
              label="Report"
              onPress={() => navigation.navigate("Report", { archiveId })}
            />
          </>
        ) : (
          <Text color="warning" fill>
            This semester is damaged and cannot be opened.
          </Text>
        )}
        <IconButton
          icon="trash-outline"
          color="danger"
          label="Delete semester"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Row>
      {isConfirmingDeletion && (
        <Dialog
          title="Delete this semester?"
          message="Its records, Wrapped and report go with it."
          actions={[
            { label: "Delete", variant: "danger", onPress: () => deletePastSemester(archiveId) },
          ]}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Card>
  );
}

function SemesterHeadline({ data }: { data: AppData }): ReactNode {
  const { semester, subjects, sessions } = data;
  const { overall } = summarizeSemester(data);
  const persona = getPersona(overall);
  return (
    <Row gap="md">
      {persona && <Character persona={persona} size={64} />}
      <Column fill>
        <Text variant="titleSmall">{formatMonthRange(semester.startDate, semester.endDate)}</Text>
        <Percentage summary={overall} />
        <Text variant="caption" color="muted">
          {joinDetails(
            semester.title,
            formatCount(subjects.length, "subject"),
            formatCount(sessions.length, "record"),
          )}
        </Text>
      </Column>
    </Row>
  );
}
