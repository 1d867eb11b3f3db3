import type { ReactNode } from "react";
import { View } from "react-native";
import type { StoryTheme } from "../../../constants/storyThemes";
import { Backdrop } from "./Backdrop";
import { CanvasContext } from "./context";
import { IMAGE_SIZES, type ImageFormat } from "./dimensions";

/** Story apps lay their own controls over the top and bottom of a tall image. */
const VERTICAL_PADDINGS = { story: 50, square: 14 };

interface ImageCanvasProps {
  width: number;
  designWidth: number;
  format: ImageFormat;
  theme: StoryTheme;
  children: ReactNode;
}

/** The frame of a shareable image. A preview and its export differ only in `width`. */
export function ImageCanvas({
  width,
  designWidth,
  format,
  theme,
  children,
}: ImageCanvasProps): ReactNode {
  const scale = width / designWidth;
  const height = (width * IMAGE_SIZES[format].height) / IMAGE_SIZES[format].width;
  return (
    <CanvasContext value={{ scale, accent: theme.accent, isAnimated: false, isImage: true }}>
      <View style={{ width, height, paddingVertical: VERTICAL_PADDINGS[format] * scale }}>
        <Backdrop theme={theme} />
        {children}
      </View>
    </CanvasContext>
  );
}
