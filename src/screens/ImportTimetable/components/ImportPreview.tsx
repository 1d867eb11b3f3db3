import { useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Banner } from "../../../components/UI/Banner";
import { Button } from "../../../components/UI/Button";
import { SegmentedControl } from "../../../components/UI/SegmentedControl";
import { createSharedGridEntries } from "../../../components/WeekGrid/entries";
import { WeekGridCard } from "../../../components/WeekGrid/WeekGridCard";
import type { SharedTimetable } from "../../../domain/codes/sharedTimetable";
import { applyImport, createImportOptions } from "../../../domain/importing/apply";
import { listClashes } from "../../../domain/importing/clashes";
import { compareTimetable, listRemovals } from "../../../domain/importing/compare";
import { listBatches } from "../../../domain/schedule/batches";
import { isInBatch } from "../../../domain/schedule/schedule";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useDraft } from "../../../hooks/useDraft";
import { useFinishImport } from "../../../hooks/useFinishImport";
import { useActions, useAppData, useNow } from "../../../hooks/useStore";
import { createImportActions } from "../../../state/actions/importing";
import { formatImportAction } from "../../../utils/importText";
import { BatchQuestion } from "./BatchQuestion";
import { ClashList } from "./ClashList";
import { DateOptions } from "./DateOptions";
import { RemovalList } from "./RemovalList";
import { SubjectComparisons } from "./SubjectComparisons";

const GRID_ROW_HEIGHT = 30;

const MODE_CHOICES = [
  { value: "merge", label: "Merge with mine" },
  { value: "replace", label: "Replace my timetable" },
] as const;

interface ImportPreviewProps {
  timetable: SharedTimetable;
  onBack: () => void;
}

export function ImportPreview({ timetable, onBack }: ImportPreviewProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  // A snapshot, so that the preview does not turn into "nothing to change" while it closes.
  const [data] = useState(useAppData());
  const { importTimetable } = useActions(createImportActions);
  const finishImport = useFinishImport();
  const scrollRef = useRef<ScrollView>(null);
  const { draft: options, updateDraft: updateOptions } = useDraft(
    createImportOptions(data, now.date),
  );

  const comparisons = compareTimetable(data, timetable);
  const accepted = comparisons.filter(({ shared }) => !options.excludedNames.includes(shared.name));
  const removals = options.mode === "replace" ? listRemovals(data, timetable) : [];
  const hasChanges = applyImport(data, timetable, options, now) !== data;

  const batches = listBatches(accepted.flatMap(({ shared }) => shared.slots));
  const [isBatchAnswered, setIsBatchAnswered] = useState(batches.includes(options.batch));
  const [showsErrors, setShowsErrors] = useState(false);

  const actionLabel = formatImportAction({
    add: accepted.filter(({ kind }) => kind === "new").length,
    update: accepted.filter(({ kind }) => kind === "changed").length,
    remove: removals.length,
  });

  function submitImport(): void {
    if (batches.length > 0 && !isBatchAnswered) {
      setShowsErrors(true);
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const subjectIds = importTimetable(timetable, options);
    if (!subjectIds) return;
    const hasDates = options.includesCalendar && timetable.calendar !== null;
    if (subjectIds.length > 0) navigation.replace("PortalNumbers", { subjectIds, hasDates });
    else finishImport({ hasDates });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={`Import ${timetable.title || "timetable"}`} onBack={onBack} />}
      footer={
        hasChanges ? (
          <Button label={actionLabel} onPress={submitImport} />
        ) : (
          <Button variant="tonal" label="Done" onPress={navigation.goBack} />
        )
      }
    >
      {!hasChanges && comparisons.every(({ kind }) => kind === "same") && (
        <Banner
          icon="checkmark-circle"
          color="success"
          title="Nothing to change"
          message="You already have this timetable."
        />
      )}
      {batches.length > 0 && (
        <BatchQuestion
          batches={batches}
          ownBatch={data.semester.batch}
          value={isBatchAnswered ? options.batch : undefined}
          showsErrors={showsErrors}
          onChange={(batch) => {
            updateOptions({ batch });
            setIsBatchAnswered(true);
          }}
        />
      )}
      <WeekGridCard
        entries={createSharedGridEntries(
          timetable,
          (subject, slot) =>
            options.excludedNames.includes(subject.name) || !isInBatch(slot, options.batch),
        )}
        getRowHeight={() => GRID_ROW_HEIGHT}
      />
      {data.subjects.length > 0 && (
        <SegmentedControl
          label="Import mode"
          choices={MODE_CHOICES}
          value={options.mode}
          onChange={(mode) => updateOptions({ mode })}
        />
      )}
      <RemovalList removals={removals} />
      <SubjectComparisons
        comparisons={comparisons}
        sessions={data.sessions}
        excludedNames={options.excludedNames}
        onChange={(excludedNames) => updateOptions({ excludedNames })}
      />
      <ClashList clashes={listClashes(data, timetable, options)} />
      <DateOptions
        data={data}
        calendar={timetable.calendar}
        options={options}
        onChange={updateOptions}
      />
    </Screen>
  );
}
