import type { ReactNode } from "react";
import { View } from "react-native";
import type { PositionedEntry } from "../../domain/schedule/weekLayout";
import { createStyleHook } from "../../hooks/usePalette";
import { applyOpacity } from "../../utils/colors";
import { fitFontSize } from "../../utils/textWidth";
import { Text } from "../UI/Text";
import { Touchable } from "../UI/Touchable";
import type { GridEntry } from "./entries";

export const MIN_INTERACTIVE_FONT_SIZE = 9;
const MAX_FONT_SIZE = 11.5;
const MAX_WRAPPED_FONT_SIZE = 10;
const LINE_HEIGHT = 14.5;

interface GridBlockProps extends PositionedEntry<GridEntry> {
  dayWidth: number;
  rowHeight: number;
  scale: number;
  onPress?: (entryId: string) => void;
}

export function GridBlock({
  entry,
  top,
  height,
  laneIndex,
  laneCount,
  dayWidth,
  rowHeight,
  scale,
  onPress,
}: GridBlockProps): ReactNode {
  const styles = useStyles();
  const gap = 2 * scale;
  const laneWidth = dayWidth / laneCount;
  const frame = {
    top: top * rowHeight,
    left: laneIndex * laneWidth + gap / 2,
    width: laneWidth - gap,
    height: height * rowHeight - gap,
    borderRadius: (onPress ? 8 : 5) * scale,
    backgroundColor: applyOpacity(entry.color, entry.isFaint ? 0.08 : 0.3),
    borderColor: entry.color,
  };

  const lineCount = Math.max(1, Math.floor(frame.height / (LINE_HEIGHT * scale)));
  const labelLineCount = lineCount > 2 ? 2 : 1;

  function renderText(
    text: string,
    variant: "caption" | "captionStrong",
    maxLineCount: number,
  ): ReactNode {
    const maxFontSize = Math.min(MAX_FONT_SIZE * scale, frame.height * 0.8);
    const maxHeight = maxLineCount > 1 ? 2 * MAX_WRAPPED_FONT_SIZE * scale : 0;
    const fittingSize = fitFontSize(text, { width: frame.width - gap, maxFontSize, maxHeight });
    const fontSize = Math.max(fittingSize, onPress ? MIN_INTERACTIVE_FONT_SIZE : 5 * scale);
    return (
      <Text
        variant={variant}
        align="center"
        numberOfLines={maxLineCount}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {text}
      </Text>
    );
  }

  const content = (
    <>
      {renderText(entry.label, "captionStrong", labelLineCount)}
      {entry.detail && lineCount > 1
        ? renderText(entry.detail, "caption", lineCount - labelLineCount)
        : null}
    </>
  );
  const blockStyle = [
    styles.block,
    frame,
    entry.isFaint && styles.faint,
    entry.isHighlighted && styles.highlighted,
  ];

  if (!onPress) return <View style={blockStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={entry.accessibilityLabel}
      onPress={() => onPress(entry.id)}
      style={[blockStyle, !entry.isFaint && styles.solid]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  block: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  solid: { borderTopWidth: 3 },
  faint: { borderWidth: 1, borderStyle: "dashed" },
  highlighted: {
    outlineWidth: 2,
    outlineOffset: -1,
    outlineStyle: "solid",
    outlineColor: palette.text,
  },
}));
