import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  describeSession,
  getSessionLetter,
  STATUS_APPEARANCE,
} from "../../../components/appearance";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import type { Occurrence } from "../../../domain/schedule/occurrences";
import { usePalette } from "../../../hooks/usePalette";
import { createTint } from "../../../utils/colors";
import { CELL_PADDING, GRID_CELL_LENGTH } from "./gridSizes";

const TILE_GAP = 2;

interface GridCellProps {
  label: string;
  occurrences: readonly Occurrence[] | undefined;
  /** False for a future date or one inside the portal's numbers, where the dashes are faint. */
  expectsMark: boolean;
  onPress: () => void;
}

function getTileLength(tileCount: number): number {
  return Math.floor((GRID_CELL_LENGTH - 2 * CELL_PADDING - TILE_GAP * (tileCount - 1)) / tileCount);
}

/** One subject on one date, with a tile for each of its classes. */
export function GridCell({
  label,
  occurrences = [],
  expectsMark,
  onPress,
}: GridCellProps): ReactNode {
  const palette = usePalette();
  const descriptions = occurrences.map(({ session }) =>
    session ? describeSession(session) : "Unmarked",
  );

  function renderTile({ key, session }: Occurrence): ReactNode {
    const columnCount = Math.ceil(Math.sqrt(occurrences.length));
    const width = getTileLength(columnCount);
    const frame = {
      width,
      height: getTileLength(Math.ceil(occurrences.length / columnCount)),
      borderRadius: width / 4,
    };
    if (!session) {
      return (
        <View
          key={key}
          style={[
            frame,
            styles.unmarked,
            { borderColor: expectsMark ? palette.muted : palette.border },
          ]}
        />
      );
    }

    const { color } = STATUS_APPEARANCE[session.status];
    return (
      <View
        key={key}
        style={[frame, styles.marked, { backgroundColor: createTint(palette, color) }]}
      >
        <Text
          variant="captionStrong"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: Math.min(14, width * 0.7) }}
        >
          {getSessionLetter(session)}
        </Text>
      </View>
    );
  }

  return (
    <Touchable
      aria-label={`${label}: ${descriptions.join(", ") || "No class"}`}
      onPress={onPress}
      style={styles.cell}
    >
      {occurrences.map(renderTile)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: GRID_CELL_LENGTH,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: TILE_GAP,
    padding: CELL_PADDING,
  },
  marked: { alignItems: "center", justifyContent: "center" },
  unmarked: { borderWidth: 1, borderStyle: "dashed" },
});
