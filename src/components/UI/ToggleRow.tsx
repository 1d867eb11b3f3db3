import type { ReactNode } from "react";
import { Animated, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useEasedValue } from "../../hooks/useMotion";
import { createStyleHook } from "../../hooks/usePalette";
import { Icon } from "./Icon";
import { ListRow, type ListRowContent } from "./ListRow";

interface ToggleRowProps extends ListRowContent {
  role?: "switch" | "checkbox";
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  badge?: ReactNode;
}

/** A row that toggles wherever it is tapped. */
export function ToggleRow({
  role = "switch",
  isOn,
  onChange,
  badge,
  ...content
}: ToggleRowProps): ReactNode {
  const Indicator = role === "switch" ? SwitchIndicator : CheckboxIndicator;
  return (
    <ListRow
      role={role}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <>
          {badge}
          <Indicator isOn={isOn} />
        </>
      }
      {...content}
    />
  );
}

function CheckboxIndicator({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <Icon
      name={isOn ? "checkbox" : "square-outline"}
      size={26}
      color={isOn ? "primary" : "muted"}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const translateX = useEasedValue(isOn ? 20 : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }] }]}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  trackOn: { backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.muted },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
