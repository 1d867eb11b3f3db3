import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { Character } from "../../../components/Character";
import { Column, Row } from "../../../components/UI/Layout";
import { PERSONA_THEMES, STORY_COLORS } from "../../../constants/storyThemes";
import { fitFontSize } from "../../../utils/textWidth";
import { getCardText, type CardText, type CardTile } from "../../../utils/wrapped/cardText";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps, type StoryContent } from "../canvas/context";
import { CARD_WIDTH, type ImageFormat } from "../canvas/dimensions";
import { Emblem } from "../canvas/Emblem";
import { ImageCanvas } from "../canvas/ImageCanvas";
import { Wordmark } from "../canvas/Wordmark";
import { ChartArea } from "../charts/ChartArea";

const NAME_WIDTH = 265;
const TILE_TEXT_WIDTH = 134;

const FORMAT_SIZES = {
  story: {
    gap: 8,
    photo: 42,
    title: 38,
    tagline: 15,
    percentage: 40,
    tileValue: 18,
    tilePadding: 7,
    highlight: 13,
    wordmark: 16,
  },
  square: {
    gap: 6,
    photo: 32,
    title: 26,
    tagline: 11.5,
    percentage: 32,
    tileValue: 15,
    tilePadding: 5,
    highlight: 11,
    wordmark: 12,
  },
};

interface SummaryCardProps extends StoryContent {
  format: ImageFormat;
  width: number;
}

export function SummaryCard({ format, width, statistics, privacy }: SummaryCardProps): ReactNode {
  const text = getCardText(statistics, privacy);
  const theme = PERSONA_THEMES[statistics.persona];
  const sizes = FORMAT_SIZES[format];
  const scale = width / CARD_WIDTH;
  const photoUri = privacy.hidesIdentity ? null : statistics.profile.photoUri;

  return (
    <ImageCanvas width={width} designWidth={CARD_WIDTH} format={format} theme={theme}>
      <Column fill style={{ gap: sizes.gap * scale, paddingHorizontal: 20 * scale }}>
        <Byline text={text} photoUri={photoUri} photoSize={sizes.photo} />
        <Column fill style={[{ gap: 6 * scale }, format === "square" && styles.sideBySide]}>
          <ChartArea chart={CharacterEmblem} statistics={statistics} privacy={privacy} />
          <Headline text={text} format={format} />
        </Column>
        <Row wrap align="stretch" style={{ gap: 6 * scale }}>
          {text.tiles.map((tile) => (
            <Tile key={tile.label} tile={tile} format={format} />
          ))}
        </Row>
        {text.footnote !== undefined && (
          <CanvasText size={9} isCentered>
            {text.footnote}
          </CanvasText>
        )}
        {text.highlight !== undefined && (
          <Column
            style={[
              styles.badge,
              {
                paddingHorizontal: 12 * scale,
                paddingVertical: 3 * scale,
                borderRadius: 12 * scale,
                backgroundColor: theme.accent,
              },
            ]}
          >
            <CanvasText
              variant="display"
              size={sizes.highlight}
              color={STORY_COLORS.ink}
              isCentered
            >
              {text.highlight}
            </CanvasText>
          </Column>
        )}
        <Wordmark size={sizes.wordmark} />
      </Column>
    </ImageCanvas>
  );
}

interface BylineProps {
  text: CardText;
  photoUri: string | null;
  photoSize: number;
}

function Byline({ text, photoUri, photoSize }: BylineProps): ReactNode {
  const { scale } = useCanvas();
  const side = photoSize * scale;
  return (
    <Row justify="center" style={{ gap: 8 * scale }}>
      {photoUri !== null && (
        <Image
          aria-label="Your photo"
          fadeDuration={0}
          source={{ uri: photoUri }}
          style={{ width: side, height: side, borderRadius: side / 2 }}
        />
      )}
      <Column align={photoUri ? "flex-start" : "center"} style={styles.shrink}>
        {text.name !== undefined && (
          <CanvasText
            variant="display"
            size={Math.max(
              10,
              fitFontSize(text.name, { width: NAME_WIDTH, maxFontSize: 0.45 * photoSize }),
            )}
          >
            {text.name}
          </CanvasText>
        )}
        <CanvasText variant="overline" size={9.5}>
          {text.months}
        </CanvasText>
      </Column>
    </Row>
  );
}

function CharacterEmblem({ statistics, width, height }: ChartProps): ReactNode {
  const size = Math.min(width, height);
  return (
    <Emblem size={size}>
      <Character persona={statistics.persona} size={0.76 * size} />
    </Emblem>
  );
}

function Headline({ text, format }: { text: CardText; format: ImageFormat }): ReactNode {
  const { scale, accent } = useCanvas();
  const sizes = FORMAT_SIZES[format];
  const isSquare = format === "square";
  return (
    <Column
      align={isSquare ? "flex-start" : "center"}
      justify="center"
      style={isSquare && { width: 184 * scale }}
    >
      <CanvasText role="heading" variant="display" size={sizes.title}>
        {text.title}
      </CanvasText>
      <CanvasText size={sizes.tagline}>{text.tagline}</CanvasText>
      {text.percentage !== undefined && (
        <Row align="baseline" style={{ gap: 6 * scale }}>
          <CanvasText variant="display" size={sizes.percentage} color={accent}>
            {text.percentage}
          </CanvasText>
          <CanvasText size={sizes.highlight - 1}>{text.percentageLabel}</CanvasText>
        </Row>
      )}
    </Column>
  );
}

function Tile({ tile, format }: { tile: CardTile; format: ImageFormat }): ReactNode {
  const { scale } = useCanvas();
  const { tileValue, tilePadding } = FORMAT_SIZES[format];
  return (
    <Column
      accessible
      style={[
        styles.tile,
        {
          paddingHorizontal: 11 * scale,
          paddingVertical: tilePadding * scale,
          borderRadius: 12 * scale,
        },
      ]}
    >
      <CanvasText size={10.5}>{tile.label}</CanvasText>
      <CanvasText
        variant="display"
        size={Math.max(
          9,
          fitFontSize(tile.value, {
            width: TILE_TEXT_WIDTH,
            maxFontSize: tileValue,
            maxHeight: 1.8 * tileValue,
          }),
        )}
      >
        {tile.value}
      </CanvasText>
    </Column>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  badge: { alignSelf: "center" },
  sideBySide: { flexDirection: "row" },
  tile: { flexGrow: 1, flexBasis: "40%", backgroundColor: STORY_COLORS.panel },
});
