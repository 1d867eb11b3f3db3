import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StatusButtons } from "../../components/StatusButtons";
import { Button } from "../../components/UI/Button";
import { Row } from "../../components/UI/Layout";
import { Text } from "../../components/UI/Text";
import { RADIUS, SPACE } from "../../constants/tokens";
import type { Status } from "../../domain/schema";
import { createStyleHook } from "../../hooks/usePalette";
import type { ScreenProps } from "../../types/routes";
import { formatCount } from "../../utils/plurals";
import { CardFace } from "./components/CardFace";
import { SwipeCard } from "./components/SwipeCard";
import { WholeDayButton } from "./components/WholeDayButton";
import { useDeck } from "./useDeck";

const SWIPE_HINTS = ["← Absent", "↑ Cancelled", "Present →"];

export function CatchUp({ navigation, route }: ScreenProps<"CatchUp">): ReactNode {
  const styles = useStyles();
  const { answeredCount, remainingCards, canUndo, submitAnswer, undoAnswer } = useDeck(
    route.params.scope,
  );
  const [card] = remainingCards;
  const cardCount = answeredCount + remainingCards.length;
  const markCard = (status: Status): void => submitAnswer({ kind: "mark", status });

  useEffect(() => {
    if (!card) navigation.popTo("Tabs", { screen: "Today" });
  }, [card, navigation]);
  if (!card) return null;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Catch up"
          subtitle={`${answeredCount + 1} of ${formatCount(cardCount, "unmarked class", "unmarked classes")}`}
        >
          <Button
            variant="link"
            label="Later"
            onPress={() => navigation.popTo("Tabs", { screen: "Today" })}
          />
        </ScreenHeader>
      }
      footer={
        <>
          <StatusButtons onSelect={markCard} />
          <Row>
            <Button
              fill
              variant="outline"
              icon="arrow-undo-outline"
              label="Undo"
              isDisabled={!canUndo}
              onPress={undoAnswer}
            />
            <Button
              fill
              variant="outline"
              label="Skip"
              onPress={() => submitAnswer({ kind: "skip" })}
            />
          </Row>
          <WholeDayButton
            date={card.date}
            cards={remainingCards.filter(({ date }) => date === card.date)}
            onAnswer={submitAnswer}
          />
        </>
      }
    >
      <GestureHandlerRootView style={styles.content}>
        <View style={styles.progressTrack}>
          <View
            style={[styles.progressFill, { width: `${(100 * (answeredCount + 1)) / cardCount}%` }]}
          />
        </View>
        <Row aria-hidden justify="space-between">
          {SWIPE_HINTS.map((hint) => (
            <Text key={hint} variant="caption" color="muted">
              {hint}
            </Text>
          ))}
        </Row>
        <View style={styles.deck}>
          {remainingCards.length > 1 && <View style={styles.nextCard} />}
          <SwipeCard key={card.key} onSwipe={markCard}>
            <CardFace occurrence={card} />
          </SwipeCard>
        </View>
      </GestureHandlerRootView>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: {
    flex: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xl,
  },
  progressTrack: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  progressFill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.primary },
  deck: { flex: 1, marginHorizontal: SPACE.sm },
  nextCard: {
    position: "absolute",
    top: SPACE.lg,
    right: SPACE.lg,
    bottom: -10,
    left: SPACE.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.raised,
  },
}));
