import { useDeferredValue, type ReactNode } from "react";
import { Chip } from "../../../components/UI/Chip";
import { Icon } from "../../../components/UI/Icon";
import { listUnmarked } from "../../../domain/attendance/unmarked";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { usePalette } from "../../../hooks/usePalette";
import { useAppData, useNow } from "../../../hooks/useStore";

export function UnmarkedChip(): ReactNode {
  const navigation = useAppNavigation();
  const palette = usePalette();
  // Counting walks the whole semester, so it waits until a mark's own figures are on screen.
  const data = useDeferredValue(useAppData());
  const { length } = listUnmarked(data, useNow());
  if (length === 0) return null;

  return (
    <Chip
      label={`${length} unmarked`}
      dotColor={palette.warning}
      onPress={() => navigation.navigate("CatchUp", { scope: "all" })}
    >
      <Icon name="arrow-forward-circle" color="warning" />
    </Chip>
  );
}
