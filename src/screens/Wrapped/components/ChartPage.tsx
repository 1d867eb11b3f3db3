import type { ReactNode } from "react";
import { joinSentences } from "../../../utils/lists";
import { fitFontSize } from "../../../utils/textWidth";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type StoryContent } from "../canvas/context";
import { CountingText } from "../canvas/CountingText";
import { PAGE_PADDING, PAGE_WIDTH } from "../canvas/dimensions";
import { Entrance } from "../canvas/Entrance";
import { ChartArea } from "../charts/ChartArea";
import type { ChartPageDefinition } from "../pages";

const TEXT_WIDTH = PAGE_WIDTH - 2 * PAGE_PADDING;
const HEADLINE_SIZE = 36;

export function ChartPage({
  definition,
  ...content
}: StoryContent & { definition: ChartPageDefinition }): ReactNode {
  const { scale, accent, isAnimated } = useCanvas();
  const { label, lead, figure, tail, detail, caption } = definition.getText(
    content.statistics,
    content.privacy,
  );
  const figureSize = fitFontSize(figure, {
    width: TEXT_WIDTH,
    maxFontSize: definition.countsUp ? 104 : 76,
    maxHeight: 104,
  });
  const figureProps = { variant: "display", size: figureSize, color: accent } as const;

  return (
    <>
      <Entrance
        accessible
        role="heading"
        aria-label={joinSentences(`${label}:`, lead, figure, tail, detail)}
      >
        <CanvasText variant="overline" size={13} style={{ marginBottom: 8 * scale }}>
          {label}
        </CanvasText>
        {lead !== undefined && (
          <CanvasText
            variant="display"
            size={fitFontSize(lead, {
              width: TEXT_WIDTH,
              maxFontSize: HEADLINE_SIZE,
              maxHeight: 80,
            })}
          >
            {lead}
          </CanvasText>
        )}
        {isAnimated && definition.countsUp ? (
          <CountingText text={figure} {...figureProps} />
        ) : (
          <CanvasText {...figureProps}>{figure}</CanvasText>
        )}
        {tail !== undefined && (
          <CanvasText variant="display" size={Math.min(HEADLINE_SIZE, figureSize)}>
            {tail}
          </CanvasText>
        )}
        {detail !== undefined && <CanvasText size={17}>{detail}</CanvasText>}
      </Entrance>
      <ChartArea chart={definition.chart} {...content} />
      <Entrance delayMs={900}>
        <CanvasText size={17}>{caption}</CanvasText>
      </Entrance>
    </>
  );
}
