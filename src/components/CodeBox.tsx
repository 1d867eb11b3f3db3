import type { ReactNode } from "react";
import { Platform } from "react-native";
import { RADIUS, SPACE } from "../constants/tokens";
import { createStyleHook } from "../hooks/usePalette";
import { useActions } from "../hooks/useStore";
import { createSharingActions } from "../state/actions/sharing";
import { Button } from "./UI/Button";
import { Row } from "./UI/Layout";
import { Text } from "./UI/Text";

/** One line of a text code, with a button that copies all of it. */
export function CodeBox({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const { copyText } = useActions(createSharingActions);
  return (
    <Row style={styles.box}>
      <Text
        aria-hidden

        variant="caption"
        color="muted"
        numberOfLines={1}
        fill
        style={styles.code}
      >
        {code}
      </Text>
      <Button variant="link" icon="copy-outline" label="Copy" onPress={() => copyText(code)} />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
}));
