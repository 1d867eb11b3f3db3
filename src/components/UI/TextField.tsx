import { useState, type ReactNode } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { MAX_FONT_SCALE, RADIUS, SPACE, TEXT_VARIANTS } from "../../constants/tokens";
import { createStyleHook, usePalette } from "../../hooks/usePalette";
import { InlineMessage } from "./InlineMessage";
import { Column } from "./Layout";
import { Text } from "./Text";

export interface TextFieldProps extends Omit<TextInputProps, "onBlur" | "onFocus"> {
  label: string;
  error?: string | false;
  trailing?: ReactNode;
  fill?: boolean;
}

export function TextField({
  label,
  error,
  trailing,
  fill,
  selectTextOnFocus,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [hasFocus, setHasFocus] = useState(false);

  return (
    <Column gap="xs" fill={fill}>
      <Text aria-hidden variant="caption" color="muted">
        {label}
      </Text>
      <View style={[styles.frame, hasFocus && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={palette.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.muted}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          // Android selects again when a focused field is resized, and the next key replaces the text.
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== "android"}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </View>
      {error ? <InlineMessage tone="error" text={error} /> : null}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACE.md,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: palette.text,
    // The frame shows focus instead.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
