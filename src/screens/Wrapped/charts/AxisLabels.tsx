import type { ReactNode } from "react";
import { Row } from "../../../components/UI/Layout";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas } from "../canvas/context";

export const AXIS_HEIGHT = 28;

export function AxisLabels({ start, end }: { start: string; end: string }): ReactNode {
  const { scale } = useCanvas();
  return (
    <Row aria-hidden justify="space-between" style={{ height: AXIS_HEIGHT * scale }}>
      <CanvasText variant="strong" size={13}>
        {start}
      </CanvasText>
      <CanvasText variant="strong" size={13}>
        {end}
      </CanvasText>
    </Row>
  );
}
