import { useState, type ReactNode } from "react";
import { Sheet } from "../../../components/Modals/Sheet";
import { Button } from "../../../components/UI/Button";
import { ColorDot } from "../../../components/UI/ColorDot";
import { Row } from "../../../components/UI/Layout";
import { ListRow } from "../../../components/UI/ListRow";
import { Text } from "../../../components/UI/Text";
import { ToggleRow } from "../../../components/UI/ToggleRow";
import { toggleItem } from "../../../domain/collections";
import { useAppData, useStoreValue } from "../../../hooks/useStore";

const MAX_DOT_COUNT = 5;

interface SubjectSelectionProps {
  excludedIds: readonly string[];
  onChange: (excludedIds: string[]) => void;
}

export function SubjectSelection({ excludedIds, onChange }: SubjectSelectionProps): ReactNode {
  const { subjects } = useAppData();
  const showNotice = useStoreValue((state) => state.showNotice);
  const [isChoosing, setIsChoosing] = useState(false);
  const included = subjects.filter((subject) => !excludedIds.includes(subject.id));
  if (subjects.length === 1) return null;

  function toggleSubject(subjectId: string, isIncluded: boolean): void {
    if (!isIncluded && included.length === 1) {
      showNotice("A code needs at least one subject.", "error");
    } else onChange(toggleItem(excludedIds, subjectId));
  }

  return (
    <>
      <ListRow
        title={`${excludedIds.length === 0 ? "All" : `${included.length} of`} ${subjects.length} subjects`}
        leading={
          <Row gap="xs">
            {included.slice(0, MAX_DOT_COUNT).map(({ id, color }) => (
              <ColorDot key={id} color={color} />
            ))}
          </Row>
        }
        trailing={
          <Text variant="labelStrong" color="primary">
            Choose
          </Text>
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet
          title="Subjects to share"
          onClose={() => setIsChoosing(false)}
          footer={<Button label="Done" onPress={() => setIsChoosing(false)} />}
        >
          {subjects.map(({ id, name, color }) => (
            <ToggleRow
              key={id}
              role="checkbox"
              title={name}
              leading={<ColorDot color={color} />}
              isOn={!excludedIds.includes(id)}
              onChange={(isOn) => toggleSubject(id, isOn)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
