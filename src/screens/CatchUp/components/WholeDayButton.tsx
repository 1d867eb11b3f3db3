import { useState, type ReactNode } from "react";
import { HolidaySheet } from "../../../components/Modals/HolidaySheet";
import { MarkAllDialog } from "../../../components/Modals/MarkAllDialog";
import { Button } from "../../../components/UI/Button";
import { getWeekday, type IsoDate } from "../../../domain/dates";
import type { Occurrence } from "../../../domain/schedule/occurrences";
import type { CatchUpAnswer } from "../../../state/actions/catchUp";
import { formatIsoDate, formatWeekday } from "../../../utils/dateText";
import { formatClassCount } from "../../../utils/plurals";

interface WholeDayButtonProps {
  date: IsoDate;
  cards: readonly Occurrence[];
  onAnswer: (answer: CatchUpAnswer, answeredCount: number) => void;
}

export function WholeDayButton({ date, cards, onAnswer }: WholeDayButtonProps): ReactNode {
  const [step, setStep] = useState<"choosing" | "namingHoliday" | null>(null);
  return (
    <>
      <Button
        variant="link"
        label={`Mark all of ${formatWeekday(getWeekday(date))}…`}
        onPress={() => setStep("choosing")}
      />
      {step && (
        <MarkAllDialog
          title={formatIsoDate(date, "long")}
          message={`For the ${formatClassCount(cards.length)} left on this day.`}
          extraActions={[
            {
              label: "It was a holiday",
              icon: "sunny-outline",
              variant: "tonal",
              onPress: () => setStep("namingHoliday"),
            },
          ]}
          onSelect={(status) => onAnswer({ kind: "mark", status }, cards.length)}
          onClose={() => setStep(null)}
        >
          {step === "namingHoliday" && (
            <HolidaySheet
              dates={[date]}
              onSubmit={(name) => {
                setStep(null);
                onAnswer({ kind: "holiday", name }, cards.length);
              }}
              onClose={() => setStep("choosing")}
            />
          )}
        </MarkAllDialog>
      )}
    </>
  );
}
