import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useDevice } from "../hooks/contexts";
import type { PixelSize } from "../types/device";

/** Time for images to decode and for SVG views to draw after the first layout. */
const DRAW_DELAY_MS = 150;

export type ExportOutcome = "shared" | "failed";

interface ImageExporterProps {
  size: PixelSize;
  fileName: string;
  /** Draws the image at `width` points. Its text must set `allowFontScaling={false}`. */
  renderImage: (width: number) => ReactNode;
  /** Closing the share sheet without sending is not a failure. */
  onFinished: (outcome: ExportOutcome) => void;
}

/**
 * When mounted, draws a copy off screen at exactly `size` pixels, captures it and opens the share
 * sheet. Scaling up a capture of the smaller on-screen preview would blur it.
 */
export function ImageExporter({
  size,
  fileName,
  renderImage,
  onFinished,
}: ImageExporterProps): ReactNode {
  const { sharing } = useDevice();
  const viewRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const width = size.width / PixelRatio.get();
  const height = size.height / PixelRatio.get();

  const exportImage = useEffectEvent(() => {
    if (!viewRef.current) return;
    sharing
      .captureImage(viewRef.current, size)
      .then((base64Png) => sharing.shareImage(base64Png, fileName))
      .then(
        () => onFinished("shared"),
        () => onFinished("failed"),
      );
  });

  useEffect(() => {
    if (!hasLayout) return undefined;
    const timer = setTimeout(() => exportImage(), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <View aria-hidden style={styles.offscreen}>
      <View
        ref={viewRef}
        collapsable={false}
        onLayout={() => setHasLayout(true)}
        style={{ width, height }}
      >
        {renderImage(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: "absolute", top: 0, left: -4000, pointerEvents: "none" },
});
