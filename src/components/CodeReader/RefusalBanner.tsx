import type { ReactNode } from "react";
import type { CodeKind, RefusalCause } from "../../domain/codes/frame";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useStoreValue } from "../../hooks/useStore";
import { describeRefusal } from "../../utils/refusalText";
import { Banner } from "../UI/Banner";
import { Button } from "../UI/Button";

export interface Refusal {
  cause: RefusalCause;
  source: "camera" | "picture" | "file" | "text";
  text: string;
}

const NOT_FOUND_TEXTS: Partial<Record<Refusal["source"], string>> = {
  camera: "That QR isn't from Leeway. Still scanning.",
  picture:
    "No code found in that picture. It helps to crop it close to the QR, or you can paste the text code.",
};

const OTHER_SCREENS = {
  timetable: { route: "Restore", label: "Open in Restore backup" },
  backup: { route: "ImportTimetable", label: "Open in Import timetable" },
} as const;

interface RefusalBannerProps {
  refusal: Refusal;
  expectedKind: CodeKind;
  onCropPicture: () => void;
}

export function RefusalBanner({
  refusal: { cause, source, text },
  expectedKind,
  onCropPicture,
}: RefusalBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const setPendingCode = useStoreValue((state) => state.setPendingCode);
  const isRecovering = useStoreValue((state) => state.failedLoad !== null);
  const otherScreen = OTHER_SCREENS[expectedKind];
  const sourceText = cause === "notFound" ? NOT_FOUND_TEXTS[source] : undefined;

  function openOtherScreen(): void {
    setPendingCode(text);
    navigation.replace(otherScreen.route);
  }

  return (
    <Banner
      icon="alert-circle"
      color="danger"
      title="Code not recognised."
      message={sourceText ?? describeRefusal(cause, expectedKind)}
    >
      {cause === "otherKind" && !isRecovering && (
        <Button variant="tonal" label={otherScreen.label} onPress={openOtherScreen} />
      )}
      {cause === "notFound" && source === "picture" && (
        <Button variant="tonal" icon="crop" label="Crop and try again" onPress={onCropPicture} />
      )}
    </Banner>
  );
}
