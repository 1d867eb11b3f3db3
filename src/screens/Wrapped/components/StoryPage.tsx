import type { ReactNode } from "react";
import { Column } from "../../../components/UI/Layout";
import { useCanvas, type StoryContent } from "../canvas/context";
import { PAGE_PADDING } from "../canvas/dimensions";
import { CHART_PAGES } from "../pages";
import { ChartPage } from "./ChartPage";
import { PersonaPage } from "./PersonaPage";

export function StoryPage({
  pageIndex,
  ...content
}: StoryContent & { pageIndex: number }): ReactNode {
  const { scale } = useCanvas();
  const definition = CHART_PAGES[pageIndex];
  return (
    <Column
      fill
      style={{
        gap: 14 * scale,
        paddingHorizontal: PAGE_PADDING * scale,
        paddingVertical: 14 * scale,
      }}
    >
      {definition ? (
        <ChartPage definition={definition} {...content} />
      ) : (
        <PersonaPage {...content} />
      )}
    </Column>
  );
}
