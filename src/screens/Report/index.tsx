import type { ReactNode } from "react";
import { NoSubjectsState } from "../../components/NoSubjectsState";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { Card } from "../../components/UI/Card";
import { Text } from "../../components/UI/Text";
import { useSemesterSnapshot } from "../../hooks/useSemesterSnapshot";
import { useActions, useNow } from "../../hooks/useStore";
import { createSharingActions } from "../../state/actions/sharing";
import type { ScreenProps } from "../../types/routes";
import { formatReport } from "../../utils/reportText";

export function Report({ navigation, route }: ScreenProps<"Report">): ReactNode {
  const data = useSemesterSnapshot(route.params?.archiveId);
  const report = formatReport(data, useNow(), { isArchived: route.params !== undefined });
  const { copyText, shareText } = useActions(createSharingActions);
  const hasSubjects = data.subjects.length > 0;

  return (
    <Screen
      header={<ScreenHeader title="Attendance report" onBack={navigation.goBack} />}
      footer={
        hasSubjects && (
          <Button icon="share-social" label="Share report" onPress={() => shareText(report)} />
        )
      }
    >
      {hasSubjects ? (
        <>
          <Card>
            <Text selectable testID="report" variant="label">
              {report}
            </Text>
          </Card>
          <Button
            variant="outline"
            icon="copy-outline"
            label="Copy"
            onPress={() => copyText(report)}
          />
        </>
      ) : (
        <NoSubjectsState message="The report lists each subject with its percentage." />
      )}
    </Screen>
  );
}
