import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PALETTES } from "../constants/palettes";
import { PAGE_THEMES } from "../constants/storyThemes";
import { RADIUS, SPACE } from "../constants/tokens";
import { getWrappedOpeningDate, isWrappedOpen } from "../domain/wrapped/availability";
import { PaletteContext } from "../hooks/contexts";
import { useAppNavigation } from "../hooks/useAppNavigation";
import { useStoreValue, useToday } from "../hooks/useStore";
import { formatIsoDate } from "../utils/dateText";
import { Character } from "./Character";
import { Icon } from "./UI/Icon";
import { Column } from "./UI/Layout";
import { Text } from "./UI/Text";
import { Touchable } from "./UI/Touchable";

export function WrappedBanner(): ReactNode {
  const navigation = useAppNavigation();
  const semester = useStoreValue((state) => state.data.semester);
  const isOpen = isWrappedOpen(semester, useToday());
  const invitation = semester.wrappedSeenAt ? "Watch it again" : "Your story is ready";

  const banner = (
    <PaletteContext value={PALETTES.dark}>
      <LinearGradient
        colors={PAGE_THEMES.opening.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      >
        <Character persona="ghost" size={48} />
        <Column fill>
          <Text variant="titleSmall">Semester Wrapped</Text>
          <Text variant="caption">
            {isOpen
              ? invitation
              : `Opens on ${formatIsoDate(getWrappedOpeningDate(semester), "dayMonth")}`}
          </Text>
        </Column>
        <Icon name={isOpen ? "play-circle" : "lock-closed"} size={isOpen ? 32 : 20} />
      </LinearGradient>
    </PaletteContext>
  );
  return isOpen ? (
    <Touchable onPress={() => navigation.navigate("Wrapped")}>{banner}</Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
