import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LogoMark } from "../../components/LogoMark";
import { Screen } from "../../components/Screen";
import { SubjectSummaryCard } from "../../components/SubjectSummaryCard";
import { Button } from "../../components/UI/Button";
import { InlineMessage } from "../../components/UI/InlineMessage";
import { Column } from "../../components/UI/Layout";
import { Text } from "../../components/UI/Text";
import { SUBJECT_COLORS } from "../../constants/subjectColors";
import { SPACE } from "../../constants/tokens";
import type { Summary } from "../../domain/attendance/summary";
import { useIsShortScreen } from "../../hooks/useScreenSize";
import { useStoreValue } from "../../hooks/useStore";
import type { ScreenProps } from "../../types/routes";
import { formatCount } from "../../utils/plurals";

const ILLUSTRATION_SUBJECT = { name: "Your subject", code: "", color: SUBJECT_COLORS[2].hex };
const ILLUSTRATION_SUMMARY: Summary = {
  attended: 36,
  held: 42,
  target: 75,
  zone: "safe",
  missWeight: 1,
  isWeighted: false,
};

export function Welcome({ navigation }: ScreenProps<"Welcome">): ReactNode {
  const subjectCount = useStoreValue((state) => state.data.subjects.length);
  const isShortScreen = useIsShortScreen();
  return (
    <Screen showsEarlierUndo>
      <Column align="center" justify="center" style={styles.hero}>
        <LogoMark size={isShortScreen ? 72 : 128} />
        <Text role="heading" variant="figureLarge" color="primary">
          Leeway
        </Text>
        <Text align="center">Know what you can miss.</Text>
        <View
          aria-hidden
          style={[styles.illustration, { marginTop: isShortScreen ? SPACE.lg : 40 }]}
        >
          <SubjectSummaryCard subject={ILLUSTRATION_SUBJECT} summary={ILLUSTRATION_SUMMARY} />
        </View>
      </Column>
      <Column gap="sm">
        {subjectCount > 0 && (
          <InlineMessage
            isCentered
            icon="checkmark-circle"
            text={`Your ${formatCount(subjectCount, "subject is", "subjects are")} saved. Finish setting up to see them.`}
          />
        )}
        <Button label="Set up my semester" onPress={() => navigation.navigate("Setup")} />
        <Button
          variant="outline"
          icon="qr-code-outline"
          label="Import classmate timetable"
          onPress={() => navigation.navigate("ImportTimetable")}
        />
        <Button
          variant="link"
          label="Restore backup"
          onPress={() => navigation.navigate("Restore")}
        />
      </Column>
      <InlineMessage
        isCentered
        icon="lock-closed-outline"
        text="No account. Everything stays on this phone."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  illustration: { alignSelf: "stretch", margin: SPACE.md, transform: [{ rotate: "-2deg" }] },
});
