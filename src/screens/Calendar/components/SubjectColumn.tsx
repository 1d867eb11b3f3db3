import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ColorDot } from "../../../components/UI/ColorDot";
import { Text } from "../../../components/UI/Text";
import { Touchable } from "../../../components/UI/Touchable";
import { MIN_TOUCH_SIZE, SPACE } from "../../../constants/tokens";
import type { Subject } from "../../../domain/schema";
import { getShortNames } from "../../../domain/subjects/names";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { GRID_CELL_LENGTH, MAX_GRID_FONT_SCALE } from "./gridSizes";

const MAX_TEXT_WIDTH = 80;

/** A course number such as "CSE1002" does not tell a student which subject it is. */
function isCourseNumber(code: string): boolean {
  return /\d{3}/.test(code);
}

export function SubjectColumn({ subjects }: { subjects: Subject[] }): ReactNode {
  const navigation = useAppNavigation();
  const shortNames = getShortNames(subjects);
  return (
    <View style={styles.column}>
      {subjects.map(({ id, name, code, color }) => (
        <Touchable
          key={id}
          aria-label={name}
          onPress={() => navigation.navigate("Subject", { subjectId: id })}
          style={styles.row}
        >
          <ColorDot color={color} />
          <View style={styles.texts}>
            <Text
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.shortName}
            >
              {shortNames.get(id)}
            </Text>
            {isCourseNumber(code) && (
              <Text
                color="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.name}
              >
                {name}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: MIN_TOUCH_SIZE, paddingTop: GRID_CELL_LENGTH },
  row: {
    height: GRID_CELL_LENGTH,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingRight: SPACE.xs,
  },
  texts: { maxWidth: MAX_TEXT_WIDTH },
  shortName: { fontSize: 12, lineHeight: 16 },
  name: { fontSize: 10, lineHeight: 13 },
});
