import { useContext } from "react";
import { StyleSheet } from "react-native";
import type { Palette } from "../constants/palettes";
import { memoizeByReference } from "../domain/collections";
import { PaletteContext } from "./contexts";

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook for a style sheet that depends on the palette. Each sheet is built once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyleSheet = memoizeByReference((palette: Palette) =>
    StyleSheet.create(buildStyles(palette)),
  );
  return function useStyles(): Styles {
    return getStyleSheet(usePalette());
  };
}
