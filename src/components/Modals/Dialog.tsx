import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/tokens";
import { createStyleHook } from "../../hooks/usePalette";
import { Button, type ButtonProps } from "../UI/Button";
import { Column } from "../UI/Layout";
import { Text } from "../UI/Text";
import { ModalFrame } from "./ModalFrame";

interface DialogProps {
  title: string;
  message: string;
  actions: readonly ButtonProps[];
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions,
  cancelLabel = "Cancel",
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <ModalFrame title={title} position="center" onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="label" color="muted">
            {message}
          </Text>
          {children}
        </ScrollView>
        <Column gap="sm">
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="link" label={cancelLabel} onPress={onClose} />
        </Column>
      </View>
    </ModalFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  dialog: {
    flexShrink: 1,
    gap: SPACE.lg,
    marginHorizontal: 20,
    marginBottom: SPACE.xxl,
    padding: 20,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACE.sm },
}));
