import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/UI/IconButton";
import { Row } from "../../../components/UI/Layout";
import { Text } from "../../../components/UI/Text";
import { SPACE } from "../../../constants/tokens";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { CARD_PAGE_INDEX } from "../pages";
import type { Playback } from "../usePlayback";
import { ProgressSegments } from "./ProgressSegments";

export function StoryHeader({ playback }: { playback: Playback }): ReactNode {
  const navigation = useAppNavigation();
  const { pageIndex, isTimed, isPaused, isPausedByUser, isSharingPage, turnPage } = playback;
  return (
    <View style={styles.header}>
      <ProgressSegments
        pageIndex={pageIndex}
        timer={isTimed ? { isPaused, onTimeout: () => turnPage(1) } : null}
      />
      <Row gap="xxs" style={styles.controls}>
        <Text variant="titleSmall" fill>
          Leeway Wrapped
        </Text>
        {isTimed && !isSharingPage && (
          <IconButton
            icon={isPausedByUser ? "play" : "pause"}
            label={isPausedByUser ? "Play" : "Pause"}
            onPress={playback.togglePause}
          />
        )}
        {pageIndex === CARD_PAGE_INDEX && (
          <IconButton icon="refresh" label="Replay" onPress={playback.replayStory} />
        )}
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 20, paddingTop: SPACE.lg },
  controls: { marginTop: SPACE.xs, marginRight: -SPACE.md },
});
