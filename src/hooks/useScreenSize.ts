import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 680;
const NARROW_SCREEN_WIDTH = 360;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

/** Large text makes a screen narrower in effect. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
