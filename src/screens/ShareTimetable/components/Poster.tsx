import type { ReactNode } from "react";
import { View } from "react-native";
import { LogoMark } from "../../../components/LogoMark";
import { QrCode } from "../../../components/QrCode";
import { Column, Row } from "../../../components/UI/Layout";
import { Text, type TextProps } from "../../../components/UI/Text";
import { WeekGrid } from "../../../components/WeekGrid";
import { createSharedGridEntries } from "../../../components/WeekGrid/entries";
import { PALETTES } from "../../../constants/palettes";
import type { SharedTimetable } from "../../../domain/codes/sharedTimetable";
import { PaletteContext } from "../../../hooks/contexts";
import { formatTimetableSize } from "../../../utils/importText";
import { estimateTextWidth } from "../../../utils/textWidth";

export const POSTER_SIZE = { width: 1080, height: 1920 };

/** All sizes below are for a poster of this width. */
const DESIGN_WIDTH = 360;
const CONTENT_WIDTH = 324;
const GRID_HEIGHT = 150;
const STEPS = [
  "Open Leeway",
  "Tap Import, at the start or in Settings",
  "Scan this, or tap Choose a picture",
];

interface PosterProps {
  width: number;
  title: string;
  timetable: SharedTimetable;
  code: string;
}

function PosterText({ size, ...props }: TextProps & { size: number }): ReactNode {
  return (
    <Text allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }} {...props} />
  );
}

/** Always in the light palette, which prints well and survives a chat app's compression. */
export function Poster({ width, title, timetable, code }: PosterProps): ReactNode {
  const scale = width / DESIGN_WIDTH;
  const titleSize = Math.min(26, (CONTENT_WIDTH - 52) / estimateTextWidth(title));
  const padding = ((DESIGN_WIDTH - CONTENT_WIDTH) / 2) * scale;

  return (
    <PaletteContext value={PALETTES.light}>
      <Column
        fill
        justify="space-between"
        style={{ padding, backgroundColor: PALETTES.light.background }}
      >
        <Row>
          <Column fill>
            <PosterText variant="figure" size={Math.max(13, titleSize) * scale}>
              {title}
            </PosterText>
            <PosterText color="muted" size={11 * scale}>
              {formatTimetableSize(timetable)}
            </PosterText>
          </Column>
          <LogoMark hasTile size={40 * scale} />
        </Row>
        <View
          style={{
            paddingBottom: 4 * scale,
            borderRadius: 10 * scale,
            backgroundColor: PALETTES.light.surface,
          }}
        >
          <WeekGrid
            entries={createSharedGridEntries(timetable)}
            width={(CONTENT_WIDTH - 6) * scale}
            scale={0.8 * scale}
            getRowHeight={(rowCount) => (GRID_HEIGHT * scale) / rowCount}
          />
        </View>
        <QrCode code={code} size={CONTENT_WIDTH * scale} />
        <Row justify="space-between">
          {STEPS.map((step, index) => (
            <Row key={step} style={{ gap: 5 * scale, width: (index === 0 ? 66 : 120) * scale }}>
              <PosterText variant="figure" color="primary" size={22 * scale}>
                {index + 1}
              </PosterText>
              <PosterText variant="captionStrong" fill size={11 * scale}>
                {step}
              </PosterText>
            </Row>
          ))}
        </Row>
      </Column>
    </PaletteContext>
  );
}
