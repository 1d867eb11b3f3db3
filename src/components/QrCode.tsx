import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { RADIUS } from "../constants/tokens";
import { getQrSettings } from "../domain/codes/qrCapacity";
import { useLayoutSize } from "../hooks/useLayoutSize";

const QUIET_ZONE_MODULES = 4;

interface QrCodeProps {
  code: string;
  /** Without it, the QR code fills the width of its parent. */
  size?: number;
}

/** Dark on white in both themes, as scanners expect. Draws nothing for a code that is too long. */
export function QrCode({ code, size }: QrCodeProps): ReactNode {
  const [measuredSize, onLayout] = useLayoutSize();
  const settings = getQrSettings(code);
  const side = size ?? measuredSize?.width;
  if (!settings) return null;

  return (
    <View
      accessible
      role="img"
      aria-label="QR code"
      onLayout={onLayout}
      style={[styles.frame, { width: size }]}
    >
      {side !== undefined && (
        <View style={StyleSheet.absoluteFill}>
          <QRCode
            value={code}
            size={side}
            ecl={settings.level}
            quietZone={(QUIET_ZONE_MODULES * side) / settings.minModuleCount}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: "#FFFFFF",
  },
});
