import { PixelRatio, Platform, type View } from "react-native";
import type { PixelSize } from "../types/device";

export async function captureImage(view: View, { width, height }: PixelSize): Promise<string> {
  const { captureRef } = await import("react-native-view-shot");
  // view-shot takes its size in points on iOS and in pixels elsewhere.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: "png",
    result: "base64",
    width: width / scale,
    height: height / scale,
  });
}
