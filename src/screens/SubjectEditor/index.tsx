import { useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { BaselineFields } from "../../components/BaselineFields";
import { UnsavedChangesGuard } from "../../components/Modals/UnsavedChangesGuard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { Card } from "../../components/UI/Card";
import { Text } from "../../components/UI/Text";
import { TextField } from "../../components/UI/TextField";
import { createSubjectInput, parseSubjectInput, suggestLabName } from "../../domain/input/subject";
import { findSubject } from "../../domain/subjects/lookup";
import { useDraft } from "../../hooks/useDraft";
import { useActions, useAppData, useNow } from "../../hooks/useStore";
import { createSubjectActions } from "../../state/actions/subjects";
import type { ScreenProps } from "../../types/routes";
import { Row } from "../../components/UI/Layout";
import { ColorPicker } from "./components/ColorPicker";
import { DeleteSubjectButton } from "./components/DeleteSubjectButton";
import { WeeklyClasses } from "./components/WeeklyClasses";

export function SubjectEditor({ navigation, route }: ScreenProps<"SubjectEditor">): ReactNode {
  const data = useAppData();
  const now = useNow();
  const { saveSubject } = useActions(createSubjectActions);
  const subject = route.params && findSubject(data, route.params.subjectId);
  const otherSubjects = data.subjects.filter((other) => other !== subject);
  const scrollRef = useRef<ScrollView>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const [outcome, setOutcome] = useState<"saved" | "deleted" | null>(null);
  const { draft, updateDraft, hasEdits } = useDraft(() => createSubjectInput(data, subject, now));
  const { fields, errors } = parseSubjectInput(draft, otherSubjects);
  // Once saved, a new subject would be reported as its own duplicate while the screen closes.
  const showsNameError = !outcome && (showsErrors || draft.name.trim() !== "");
  const suggestedName = showsNameError ? suggestLabName(draft.name, otherSubjects) : undefined;

  function submitForm(): void {
    setShowsErrors(true);
    if (fields) {
      if (saveSubject(subject?.id, fields, draft)) setOutcome("saved");
    } else if (Object.values(errors).some(Boolean)) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={subject?.name ?? "New subject"} onBack={navigation.goBack} />}
      footer={<Button label="Save" isDisabled={outcome !== null} onPress={submitForm} />}
    >
      <Card gap="md">
        <TextField
          label="Name"
          autoFocus={!subject}
          autoCapitalize="words"
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          error={showsNameError && errors.name}
        />
        {suggestedName !== undefined && (
          <Button
            variant="tonal"
            label={`Use "${suggestedName}"`}
            onPress={() => updateDraft({ name: suggestedName })}
          />
        )}
        <Row align="flex-start">
          <TextField
            fill
            label="Short code"
            placeholder="Optional"
            autoCapitalize="characters"
            value={draft.code}
            onChangeText={(code) => updateDraft({ code })}
            error={errors.code}
          />
          <TextField
            fill
            label="Target %"
            placeholder={String(data.profile.defaultTarget)}
            keyboardType="decimal-pad"
            value={draft.target}
            onChangeText={(target) => updateDraft({ target })}
            error={errors.target}
          />
        </Row>
        <ColorPicker value={draft.color} onChange={(color) => updateDraft({ color })} />
      </Card>

      <WeeklyClasses
        subject={{ id: subject?.id, name: draft.name }}
        value={draft}
        onChange={updateDraft}
      />

      <Card>
        <Text role="heading" variant="titleSmall">
          Portal numbers
        </Text>
        <Text variant="caption" color="muted">
          Starting mid-semester? Copy what your college portal shows up to yesterday.
        </Text>
        <BaselineFields
          subjectId={subject?.id}
          value={draft.baseline}
          onChange={(baseline) => updateDraft({ baseline })}
          showsErrors={showsErrors}
        />
      </Card>

      {subject && <DeleteSubjectButton subject={subject} onDeleted={() => setOutcome("deleted")} />}
      <UnsavedChangesGuard
        hasEdits={hasEdits}
        isFinished={outcome !== null}
        onFinished={outcome === "deleted" ? navigation.popToTop : navigation.goBack}
      />
    </Screen>
  );
}
