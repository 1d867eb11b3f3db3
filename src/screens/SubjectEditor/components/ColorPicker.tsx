import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/UI/Icon";
import { Touchable } from "../../../components/UI/Touchable";
import { PALETTES } from "../../../constants/palettes";
import { SUBJECT_COLORS } from "../../../constants/subjectColors";
import { MIN_TOUCH_SIZE, RADIUS } from "../../../constants/tokens";

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {SUBJECT_COLORS.map(({ name, hex }) => (
        <Touchable
          key={hex}
          role="radio"
          aria-label={name}
          aria-checked={hex === value}
          onPress={() => onChange(hex)}
          style={[styles.centered, styles.option]}
        >
          <View style={[styles.centered, styles.swatch, { backgroundColor: hex }]}>
            {hex === value && <Icon name="checkmark" hexColor={PALETTES.dark.background} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -6 },
  centered: { alignItems: "center", justifyContent: "center" },
  option: { width: "16.66%", height: MIN_TOUCH_SIZE },
  swatch: { width: 32, height: 32, borderRadius: RADIUS.pill },
});
