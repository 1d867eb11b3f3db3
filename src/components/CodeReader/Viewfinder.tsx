import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/tokens";
import { useDevice } from "../../hooks/contexts";
import { createStyleHook } from "../../hooks/usePalette";
import type { CameraPreviewProps } from "../../types/device";
import { Button } from "../UI/Button";
import { Row } from "../UI/Layout";

interface ViewfinderProps extends Omit<CameraPreviewProps, "isTorchOn"> {
  onClose: () => void;
}

export function Viewfinder({ onClose, ...previewProps }: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { CameraPreview } = useDevice().scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      <View accessible role="img" aria-label="Camera viewfinder" style={styles.camera}>
        <CameraPreview isTorchOn={isTorchOn} {...previewProps} />
        <View style={styles.guide} />
      </View>
      <Row>
        <Button
          fill
          variant="tonal"
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={isTorchOn ? "Torch off" : "Torch on"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <Button fill variant="tonal" label="Stop scanning" onPress={onClose} />
      </Row>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  camera: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: RADIUS.hero,
    backgroundColor: "#000000",
  },
  guide: {
    flex: 1,
    margin: SPACE.xl,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: palette.primary,
  },
}));
