import type { ReactNode } from "react";
import { View } from "react-native";
import type { PositionedEntry } from "../../domain/schedule/weekLayout";
import { createStyleHook } from "../../hooks/usePalette";
import { applyOpacity } from "../../utils/colors";
import { estimateTextWidth } from "../../utils/textWidth";
import { Text } from "../UI/Text";
import { Touchable } from "../UI/Touchable";
import type { GridEntry } from "./entries";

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

  function renderLine(
    text: string,
    variant: "caption" | "captionStrong",
    minFontSize: number,
  ): ReactNode {
    const fittingSize = Math.min((frame.width - gap) / estimateTextWidth(text), frame.height * 0.8);
    const fontSize = Math.max(minFontSize * scale, Math.min(11.5 * scale, fittingSize));
    return (
      <Text
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {text}
      </Text>
    );
  }

  if (!onPress)
    return <View style={[styles.block, frame]}>{renderLine(entry.label, "captionStrong", 5)}</View>;
  return (
    <Touchable
      aria-label={entry.accessibilityLabel}
      onPress={() => onPress(entry.id)}
      style={[
        styles.block,
        frame,
        entry.isFaint ? styles.faint : styles.solid,
        entry.isHighlighted && styles.highlighted,
      ]}
    >
      {renderLine(entry.label, "captionStrong", 9)}
      {entry.detail ? renderLine(entry.detail, "caption", 9) : null}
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
