import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { NameSheet } from "../../../components/Modals/NameSheet";
import { QrCode } from "../../../components/QrCode";
import { HeroCard } from "../../../components/UI/HeroCard";
import { Icon } from "../../../components/UI/Icon";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import { getQrSettings } from "../../../domain/codes/qrCapacity";
import type { SharedTimetable } from "../../../domain/codes/sharedTimetable";
import { useActions } from "../../../hooks/useStore";
import { createSettingsActions } from "../../../state/actions/settings";
import { formatTimetableSize } from "../../../utils/importText";

interface QrCardProps {
  title: string;
  timetable: SharedTimetable;
  code: string;
}

export function QrCard({ title, timetable, code }: QrCardProps): ReactNode {
  const { renameTimetable } = useActions(createSettingsActions);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <HeroCard>
      <Touchable aria-label={`${title}, edit title`} onPress={() => setIsRenaming(true)}>
        <Row justify="center">
          <Text variant="title" align="center" style={styles.title}>
            {title}
          </Text>
          <Icon name="pencil" size={16} color="muted" />
        </Row>
        <Text variant="label" color="muted" align="center">
          {formatTimetableSize(timetable)}
        </Text>
      </Touchable>
      <QrCode code={code} />
      {!getQrSettings(code) && (
        <InlineMessage
          tone="warning"
          text="This timetable is too big for one QR. Send it as a message, or choose fewer subjects."
        />
      )}
      <InlineMessage
        isCentered
        icon="lock-closed-outline"
        text="Your attendance is never included"
      />
      {isRenaming && (
        <NameSheet
          title="Name this timetable"
          label="Title"
          placeholder="Such as CSE 4B"
          isOptional
          initialName={timetable.title}
          onSubmit={(name) => {
            renameTimetable(name);
            setIsRenaming(false);
          }}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
