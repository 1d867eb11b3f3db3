import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../../../components/UI/Icon";
import { IconButton } from "../../../components/UI/IconButton";
import { Column, Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "../../../constants/tokens";
import { CARD_PAGE_INDEX } from "../pages";
import type { Playback } from "../usePlayback";

export interface UnmarkedNote {
  count: number;
  /** Undefined for a past semester, which can no longer be marked. */
  onPress: (() => void) | undefined;
}

interface PageControlsProps {
  playback: Playback;
  unmarked: UnmarkedNote;
}

export function PageControls({ playback, unmarked }: PageControlsProps): ReactNode {
  const { pageIndex, hasScreenReader, turnPage, setIsSharingPage } = playback;
  const isCard = pageIndex === CARD_PAGE_INDEX;
  const showsUnmarked = (pageIndex === 0 || isCard) && unmarked.count > 0;

  return (
    <Column gap="xs" align="center">
      {showsUnmarked &&
        (unmarked.onPress ? (
          <PillButton
            icon="albums-outline"
            label={`${unmarked.count} still unmarked`}
            onPress={unmarked.onPress}
          />
        ) : (
          <Text variant="label">{unmarked.count} left unmarked</Text>
        ))}
      <Row>
        {hasScreenReader && (
          <IconButton
            icon="chevron-back"
            label="Previous"
            isDisabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
        )}
        {!isCard && (
          <PillButton
            icon="share-outline"
            label="Share this"
            onPress={() => setIsSharingPage(true)}
          />
        )}
        {hasScreenReader && (
          <IconButton
            icon="chevron-forward"
            label="Next"
            isDisabled={isCard}
            onPress={() => turnPage(1)}
          />
        )}
      </Row>
    </Column>
  );
}

function PillButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={18} />
      <Text variant="labelStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: STORY_COLORS.panel,
  },
});
