import type { ReactNode } from "react";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Button } from "../../../components/UI/Button";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Row } from "../../../components/UI/Layout";
import type { DecodedBackup } from "../../../domain/codes/backupCode";
import { isSetupComplete } from "../../../domain/semester/initialData";
import { updateProfile } from "../../../domain/semester/settings";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useActions, useAppData, useStoreValue } from "../../../hooks/useStore";
import { createArchiveActions } from "../../../state/actions/archive";
import { ContentsCard } from "./ContentsCard";

interface RestorePreviewProps {
  backup: DecodedBackup;
  onBack: () => void;
}

export function RestorePreview({ backup, onBack }: RestorePreviewProps): ReactNode {
  const navigation = useAppNavigation();
  const data = useAppData();
  const replacedData = useStoreValue((state) => state.failedLoad?.data ?? state.data);
  const { restoreBackup } = useActions(createArchiveActions);
  const hasOwnData = isSetupComplete(replacedData) || replacedData.subjects.length > 0;

  function confirmRestore(): void {
    const { name, photoUri } = replacedData.profile;
    const keepsPhoto = !backup.isComplete && backup.data.profile.name === name;
    restoreBackup(keepsPhoto ? updateProfile(backup.data, { photoUri }) : backup.data);
    // Before setup there are no tabs to return to: the navigator replaces its screens by itself.
    if (isSetupComplete(data)) navigation.popTo("Tabs", { screen: "Subjects" });
  }

  return (
    <Screen
      header={<ScreenHeader title="Restore this backup?" onBack={onBack} />}
      footer={
        <Button
          variant={hasOwnData ? "danger" : "primary"}
          label={hasOwnData ? "Replace and restore" : "Restore"}
          onPress={confirmRestore}
        />
      }
    >
      {hasOwnData && (
        <InlineMessage
          tone="warning"
          text="Everything on this phone is replaced. You can undo it until your next change."
        />
      )}
      {!backup.isComplete && (
        <InlineMessage text="This QR has every record, but no photo or edit times. The text code and the file have those too." />
      )}
      <Row align="stretch">
        <ContentsCard title="Backup" data={backup.data} />
        {hasOwnData && <ContentsCard title="This phone" data={replacedData} />}
      </Row>
    </Screen>
  );
}
