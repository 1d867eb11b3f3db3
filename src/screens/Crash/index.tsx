import type { ReactNode } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Button } from "../../components/UI/Button";
import { EmptyState } from "../../components/UI/EmptyState";
import { isSetupComplete } from "../../domain/semester/initialData";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useStoreValue } from "../../hooks/useStore";

/** Shown in place of a screen that threw. */
export function Crash({ onRetry }: { onRetry: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const canBackUp = useStoreValue((state) => isSetupComplete(state.data));
  return (
    <Screen
      header={
        <ScreenHeader
          title="Leeway"
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      }
    >
      <EmptyState
        icon="bandage"
        color="warning"
        title="This screen hit a problem"
        message="Your records are safe. Try again, or make a backup first."
      >
        <Button label="Try again" onPress={onRetry} />
        {canBackUp && (
          <Button
            variant="tonal"
            icon="save-outline"
            label="Back up"
            onPress={() => navigation.navigate("Backup")}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
