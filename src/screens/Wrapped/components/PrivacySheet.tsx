import type { ReactNode } from "react";
import { Sheet } from "../../../components/Modals/Sheet";
import { Button } from "../../../components/UI/Button";
import { ToggleRow } from "../../../components/UI/ToggleRow";
import type { Privacy } from "../../../utils/wrapped/privacy";

const OPTIONS = [
  { key: "hidesPercentage", title: "Hide percentages" },
  { key: "hidesIdentity", title: "Hide my name and photo" },
  { key: "hidesSubjects", title: "Hide subject names" },
] as const;

interface PrivacySheetProps {
  privacy: Privacy;
  onChange: (privacy: Privacy) => void;
  onClose: () => void;
}

export function PrivacySheet({ privacy, onChange, onClose }: PrivacySheetProps): ReactNode {
  return (
    <Sheet
      title="Hide details"
      subtitle="For the card and every page you share."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {OPTIONS.map(({ key, title }) => (
        <ToggleRow
          key={key}
          title={title}
          isOn={privacy[key]}
          onChange={(isOn) => onChange({ ...privacy, [key]: isOn })}
        />
      ))}
    </Sheet>
  );
}
