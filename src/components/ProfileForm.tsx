import { useState, type ReactNode } from "react";
import { NameSchema } from "../domain/fieldSchemas";
import { parseTarget } from "../domain/input/numbers";
import { parseText } from "../domain/input/text";
import { getSemesterDatesError } from "../domain/schema";
import type { ProfileSettings } from "../domain/semester/settings";
import { useDevice } from "../hooks/contexts";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { useDraft } from "../hooks/useDraft";
import { useActions, useAppData, useStoreValue } from "../hooks/useStore";
import { createSettingsActions } from "../state/actions/settings";
import { UnsavedChangesGuard } from "./Modals/UnsavedChangesGuard";
import { ProfilePhoto } from "./ProfilePhoto";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { SemesterDateFields } from "./SemesterDateFields";
import { Button } from "./UI/Button";
import { Card } from "./UI/Card";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";
import { TextField } from "./UI/TextField";

interface ProfileFormProps {
  title: string;
  submitLabel: string;
  showsDates: boolean;
  onSaved: () => void;
}

/** The screen for the name, photo, semester dates and default target, at setup and afterwards. */
export function ProfileForm({
  title,
  submitLabel,
  showsDates,
  onSaved,
}: ProfileFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { photos } = useDevice();
  const { profile, semester } = useAppData();
  const { saveProfileSettings } = useActions(createSettingsActions);
  const showNotice = useStoreValue((state) => state.showNotice);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { draft, updateDraft, hasEdits } = useDraft({
    name: profile.name,
    photoUri: profile.photoUri,
    target: String(profile.defaultTarget),
    startDate: semester.startDate,
    endDate: semester.endDate,
  });
  const name = parseText(NameSchema, draft.name);
  const target = parseTarget(draft.target);

  function choosePhoto(): void {
    photos.pickProfilePhoto().then(
      (photoUri) => photoUri && updateDraft({ photoUri }),
      () => showNotice("That picture couldn't be opened. Try another one.", "error"),
    );
  }

  function submitForm(): void {
    setShowsErrors(true);
    if (!name.isValid || !target.isValid || getSemesterDatesError(draft)) return;
    const settings: ProfileSettings = { ...draft, name: name.value, defaultTarget: target.value };
    setIsSaved(saveProfileSettings(settings));
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <Card gap="md">
        <Row gap="md" wrap>
          <ProfilePhoto name={draft.name} photoUri={draft.photoUri} size={64} />
          <Button
            variant="link"
            label={draft.photoUri ? "Change photo" : "Add a photo (optional)"}
            onPress={choosePhoto}
          />
          {draft.photoUri !== null && (
            <Button
              variant="dangerLink"
              label="Remove"
              onPress={() => updateDraft({ photoUri: null })}
            />
          )}
        </Row>
        <TextField
          label="Your name"
          autoFocus={profile.name === ""}
          autoCapitalize="words"
          autoComplete="given-name"
          value={draft.name}
          onChangeText={(text) => updateDraft({ name: text })}
          error={(showsErrors || draft.name.trim() !== "") && name.error}
        />
      </Card>
      {showsDates && (
        <Card>
          <Text role="heading" variant="titleSmall">
            Semester
          </Text>
          <SemesterDateFields value={draft} onChange={updateDraft} />
        </Card>
      )}
      <Card>
        <Text role="heading" variant="titleSmall">
          Danger line
        </Text>
        <TextField
          label="Default target %"
          keyboardType="decimal-pad"
          selectTextOnFocus
          value={draft.target}
          onChangeText={(text) => updateDraft({ target: text })}
          error={showsErrors && target.error}
        />
        <Text variant="caption" color="muted">
          The minimum attendance that your college asks for. A subject can have its own.
        </Text>
      </Card>
      <UnsavedChangesGuard hasEdits={hasEdits} isFinished={isSaved} onFinished={onSaved} />
    </Screen>
  );
}
