import type { ReactNode } from "react";
import { Icon } from "../../../components/UI/Icon";
import { Column, Row } from "../../../components/UI/Layout";
import { findDurationEquivalent } from "../../../utils/wrapped/durationText";
import { getFeaturedMinutes } from "../../../utils/wrapped/pageText";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps } from "../canvas/context";
import { Entrance } from "../canvas/Entrance";
import { IconEmblem } from "./IconEmblem";

const MAX_ICON_COUNT = 48;
const NOTE_HEIGHT = 28;
const FILL_DURATION_MS = 1_200;

/** One icon for each everyday unit that fits into the featured hours. */
export function DurationPictogram({ statistics, width, height }: ChartProps): ReactNode {
  const { scale, accent } = useCanvas();
  const equivalent = findDurationEquivalent(getFeaturedMinutes(statistics));
  if (!equivalent) return <IconEmblem icon="hourglass" width={width} height={height} />;

  const iconCount = Math.min(equivalent.count, MAX_ICON_COUNT);
  const columnCount = Math.ceil(Math.sqrt((iconCount * 4) / 3));
  const rowCount = Math.ceil(iconCount / columnCount);
  const cellWidth = Math.floor(width / columnCount);
  const cellHeight = Math.max(1, Math.min(cellWidth, (height - NOTE_HEIGHT * scale) / rowCount));

  return (
    <Column>
      <Row aria-hidden wrap style={{ width, gap: 0 }}>
        {Array.from({ length: iconCount }, (_, index) => (
          <Entrance
            key={index}
            effect="zoom"
            delayMs={400 + (FILL_DURATION_MS * index) / iconCount}
            style={{
              width: cellWidth,
              height: cellHeight,
              alignItems: "center",
              justifyContent: "center",
            }}
          >
            <Icon name={equivalent.icon} size={cellHeight * 0.74} hexColor={accent} />
          </Entrance>
        ))}
      </Row>
      {equivalent.count > iconCount && (
        <Entrance delayMs={400 + FILL_DURATION_MS}>
          <CanvasText variant="strong" size={15} color={accent} isCentered>
            and {equivalent.count - iconCount} more
          </CanvasText>
        </Entrance>
      )}
    </Column>
  );
}
