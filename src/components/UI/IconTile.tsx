import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorRole } from "../../constants/palettes";
import { usePalette } from "../../hooks/usePalette";
import { createTint } from "../../utils/colors";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorRole;
  size?: number;
}

export function IconTile({ icon, color = "primary", size = 40 }: IconTileProps): ReactNode {
  const backgroundColor = createTint(usePalette(), color);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
