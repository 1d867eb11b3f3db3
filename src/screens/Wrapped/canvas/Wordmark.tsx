import type { ReactNode } from "react";
import { LogoMark } from "../../../components/LogoMark";
import { Row } from "../../../components/UI/Layout";
import { CanvasText } from "./CanvasText";
import { useCanvas } from "./context";

export function Wordmark({ size }: { size: number }): ReactNode {
  const { scale } = useCanvas();
  return (
    <Row justify="center" style={{ gap: 0.4 * size * scale }}>
      <LogoMark hasTile size={1.4 * size * scale} />
      <CanvasText variant="display" size={size}>
        Leeway
      </CanvasText>
    </Row>
  );
}
