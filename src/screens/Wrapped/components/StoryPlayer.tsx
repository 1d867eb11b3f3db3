import { useState, type ReactNode } from "react";
import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/UI/Button";
import { SegmentedControl } from "../../../components/UI/SegmentedControl";
import { PALETTES } from "../../../constants/palettes";
import { SPACE } from "../../../constants/tokens";
import type { WrappedStatistics } from "../../../domain/wrapped/statistics";
import { PaletteContext } from "../../../hooks/contexts";
import { useStoreValue } from "../../../hooks/useStore";
import { PAGE_WIDTH, type ImageFormat } from "../canvas/dimensions";
import { ImageCanvas } from "../canvas/ImageCanvas";
import { Wordmark } from "../canvas/Wordmark";
import { CARD_PAGE_INDEX, getPageTheme } from "../pages";
import { usePlayback } from "../usePlayback";
import { GestureArea } from "./GestureArea";
import { PageControls, type UnmarkedNote } from "./PageControls";
import { PlayingBackdrop, PlayingPage } from "./PlayingPage";
import { ImagePreview, ShareControls } from "./SharePanel";
import { StoryHeader } from "./StoryHeader";
import { StoryPage } from "./StoryPage";
import { SummaryCard } from "./SummaryCard";

const FORMAT_CHOICES = [
  { value: "story", label: "Story" },
  { value: "square", label: "Square" },
] as const;

interface StoryPlayerProps {
  statistics: WrappedStatistics;
  unmarked: UnmarkedNote;
}

export function StoryPlayer({ statistics, unmarked }: StoryPlayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const playback = usePlayback();
  const privacy = useStoreValue((state) => state.wrappedPrivacy);
  const setPrivacy = useStoreValue((state) => state.setWrappedPrivacy);
  const [cardFormat, setCardFormat] = useState<ImageFormat>("story");
  const { pageIndex, previousPageIndex, isSharingPage } = playback;
  const theme = getPageTheme(pageIndex, statistics.persona);
  const isCard = pageIndex === CARD_PAGE_INDEX;
  const showsImage = isCard || isSharingPage;
  const format = isCard ? cardFormat : "story";

  function renderImage(width: number): ReactNode {
    if (isCard) {
      return (
        <SummaryCard width={width} format={format} statistics={statistics} privacy={privacy} />
      );
    }
    return (
      <ImageCanvas width={width} designWidth={PAGE_WIDTH} format={format} theme={theme}>
        <StoryPage pageIndex={pageIndex} statistics={statistics} privacy={privacy} />
        <Wordmark size={17} />
      </ImageCanvas>
    );
  }

  return (
    <PaletteContext value={PALETTES.dark}>
      <GestureHandlerRootView
        style={[styles.player, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACE.lg }]}
      >
        <StatusBar barStyle="light-content" />
        {!showsImage && (
          <PlayingBackdrop
            key={pageIndex}
            theme={theme}
            previousTheme={getPageTheme(previousPageIndex, statistics.persona)}
          />
        )}
        <StoryHeader playback={playback} />
        <GestureArea onTurn={playback.turnPage} onHoldChange={playback.setIsHeld}>
          {showsImage ? (
            <ImagePreview format={format} renderImage={renderImage} />
          ) : (
            <PlayingPage
              key={pageIndex}
              statistics={statistics}
              pageIndex={pageIndex}
              direction={Math.sign(pageIndex - previousPageIndex)}
            />
          )}
        </GestureArea>
        {!isSharingPage && <PageControls playback={playback} unmarked={unmarked} />}
        {showsImage && (
          <ShareControls
            format={format}
            renderImage={renderImage}
            privacy={privacy}
            onChangePrivacy={setPrivacy}
          >
            {isCard ? (
              <SegmentedControl
                label="Image shape"
                choices={FORMAT_CHOICES}
                value={cardFormat}
                onChange={setCardFormat}
              />
            ) : (
              <Button
                variant="tonal"
                label="Back to story"
                onPress={() => playback.setIsSharingPage(false)}
              />
            )}
          </ShareControls>
        )}
      </GestureHandlerRootView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, overflow: "hidden", backgroundColor: PALETTES.dark.background },
});
