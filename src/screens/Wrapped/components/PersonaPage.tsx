import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Character } from "../../../components/Character";
import { Column, Row } from "../../../components/UI/Layout";
import { STORY_COLORS } from "../../../constants/storyThemes";
import { PERSONAS } from "../../../domain/wrapped/persona";
import { getPersonaText } from "../../../utils/wrapped/pageText";
import { PERSONA_TEXTS } from "../../../utils/wrapped/personaText";
import { CanvasText } from "../canvas/CanvasText";
import { useCanvas, type ChartProps, type StoryContent } from "../canvas/context";
import { Emblem } from "../canvas/Emblem";
import { Entrance } from "../canvas/Entrance";
import { ChartArea } from "../charts/ChartArea";

const REVEAL_DELAY_MS = 1_300;

export function PersonaPage({ statistics, privacy }: StoryContent): ReactNode {
  const { scale, accent } = useCanvas();
  const { label, figure, detail, caption } = getPersonaText(statistics, privacy);

  return (
    <>
      <CanvasText variant="overline" size={13} isCentered>
        {label}
      </CanvasText>
      <ChartArea chart={CharacterReveal} statistics={statistics} privacy={privacy} />
      <Entrance delayMs={REVEAL_DELAY_MS + 150}>
        <CanvasText role="heading" variant="display" size={48} color={accent} isCentered>
          {figure}
        </CanvasText>
        <CanvasText size={18} isCentered>
          {detail}
        </CanvasText>
      </Entrance>
      <Entrance delayMs={REVEAL_DELAY_MS + 500} style={{ gap: 14 * scale, marginTop: 10 * scale }}>
        <Row
          accessible
          role="img"
          aria-label={`Level ${PERSONAS.indexOf(statistics.persona) + 1} of ${PERSONAS.length}`}
          justify="space-between"
          style={styles.levels}
        >
          {PERSONAS.map((persona) => (
            <Column
              key={persona}
              fill
              align="center"
              style={[
                { paddingVertical: 6 * scale, borderRadius: 14 * scale },
                persona === statistics.persona ? styles.ownLevel : styles.otherLevel,
              ]}
            >
              <Character persona={persona} size={42 * scale} />
              <CanvasText variant="strong" size={11}>
                {PERSONA_TEXTS[persona].name}
              </CanvasText>
            </Column>
          ))}
        </Row>
        <CanvasText size={16} isCentered>
          {caption}
        </CanvasText>
      </Entrance>
    </>
  );
}

function CharacterReveal({ statistics, width, height }: ChartProps): ReactNode {
  const { scale } = useCanvas();
  const size = Math.min(width, height);
  return (
    <Emblem size={size}>
      <Entrance
        effect="fadeOut"
        delayMs={REVEAL_DELAY_MS - 200}
        style={[StyleSheet.absoluteFill, styles.questionMark]}
      >
        <CanvasText variant="display" size={(0.45 * size) / scale} isCentered>
          ?
        </CanvasText>
      </Entrance>
      <Entrance effect="zoom" delayMs={REVEAL_DELAY_MS}>
        <Character persona={statistics.persona} size={0.76 * size} />
      </Entrance>
    </Emblem>
  );
}

const styles = StyleSheet.create({
  levels: { gap: 0 },
  ownLevel: { backgroundColor: STORY_COLORS.panel },
  otherLevel: { opacity: 0.6 },
  questionMark: { justifyContent: "center" },
});
