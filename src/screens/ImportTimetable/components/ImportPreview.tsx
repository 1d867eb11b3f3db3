import { useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Banner } from "../../../components/UI/Banner";
import { Button } from "../../../components/UI/Button";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { SegmentedControl } from "../../../components/UI/SegmentedControl";
import { createSharedGridEntries } from "../../../components/WeekGrid/entries";
import { WeekGridCard } from "../../../components/WeekGrid/WeekGridCard";
import type { SharedTimetable } from "../../../domain/codes/sharedTimetable";
import { getWeekday } from "../../../domain/dates";
import { applyImport, createImportOptions } from "../../../domain/importing/apply";
import { listClashes } from "../../../domain/importing/clashes";
import { compareTimetable, listRemovals } from "../../../domain/importing/compare";
import { listBatches } from "../../../domain/schedule/batches";
import { isInBatch } from "../../../domain/schedule/schedule";
import { isSetupComplete } from "../../../domain/semester/initialData";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useDraft } from "../../../hooks/useDraft";
import { useIsShortScreen } from "../../../hooks/useScreenSize";
import { useActions, useAppData, useNow } from "../../../hooks/useStore";
import { createImportActions } from "../../../state/actions/importing";
import { formatRelativeDate } from "../../../utils/dateText";
import { formatImportAction } from "../../../utils/importText";
import { BatchQuestion } from "./BatchQuestion";
import { ClashList } from "./ClashList";
import { DateOptions } from "./DateOptions";
import { RemovalList } from "./RemovalList";
import { SubjectComparisons } from "./SubjectComparisons";

const GRID_ROW_HEIGHTS = { short: 20, tall: 28 };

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
  const isShortScreen = useIsShortScreen();
  const scrollRef = useRef<ScrollView>(null);
  const comparisons = compareTimetable(data, timetable);
  const { draft: options, updateDraft: updateOptions } = useDraft(() => {
    const duplicates = comparisons.filter(
      (comparison) => comparison.kind === "new" && comparison.probableDuplicate,
    );
    return {
      ...createImportOptions(data, now.date),
      excludedNames: duplicates.map(({ shared }) => shared.name),
    };
  });

  const accepted = comparisons.filter(({ shared }) => !options.excludedNames.includes(shared.name));
  const removals = options.mode === "replace" ? listRemovals(data, timetable) : [];
  const importedData = applyImport(data, timetable, options, now);
  const hasChanges = importedData !== data;
  const changes = accepted.flatMap((comparison) =>
    comparison.kind === "new" ? [] : comparison.changes,
  );
  const movesClassMidWeek =
    getWeekday(options.startDate) !== 1 &&
    changes.some(
      (change) => change.kind === "changed" && change.before.weekday !== change.after.weekday,
    );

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
    if (!isSetupComplete(data)) navigation.replace("Setup", { hasDates });
    else if (subjectIds.length > 0) {
      navigation.replace("PortalNumbers", { subjectIds, followsImport: true });
    } else navigation.popTo("Tabs", { screen: "Subjects" });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={`Import ${timetable.title || "timetable"}`}
          subtitle={
            hasChanges ? `Starts: ${formatRelativeDate(options.startDate, now.date)}` : undefined
          }
          onBack={onBack}
        />
      }
      footer={<Button label={hasChanges ? actionLabel : "Done"} onPress={submitImport} />}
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
        entries={createSharedGridEntries(timetable, (subject, slot) => ({
          isFaint: options.excludedNames.includes(subject.name) || !isInBatch(slot, options.batch),
          isHighlighted: changes.some(
            (change) => change.kind !== "removed" && change.after === slot,
          ),
        }))}
        getRowHeight={() => (isShortScreen ? GRID_ROW_HEIGHTS.short : GRID_ROW_HEIGHTS.tall)}
      />
      <ClashList clashes={listClashes(data, importedData)} />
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
        data={data}
        excludedNames={options.excludedNames}
        onChange={(excludedNames) => updateOptions({ excludedNames })}
      />

      <DateOptions
        data={data}
        calendar={timetable.calendar}
        options={options}
        onChange={updateOptions}
      />
      {movesClassMidWeek && (
        <InlineMessage text="A class that moves to another day mid-week can fall twice in that week, or not at all. Start on a Monday to avoid that." />
      )}
    </Screen>
  );
}
