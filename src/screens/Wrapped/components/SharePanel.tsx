import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ImageExporter, type ExportOutcome } from "../../../components/ImageExporter";
import { Button } from "../../../components/UI/Button";
import { InlineMessage } from "../../../components/UI/InlineMessage";
import { Column, Row } from "../../../components/UI/Layout";
import { RADIUS, SPACE } from "../../../constants/tokens";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import type { Privacy } from "../../../utils/wrapped/privacy";
import { IMAGE_SIZES, type ImageFormat } from "../canvas/dimensions";
import { PrivacySheet } from "./PrivacySheet";

interface ImageSource {
  format: ImageFormat;
  renderImage: (width: number) => ReactNode;
}

/** The image, as large as its parent allows. */
export function ImagePreview({ format, renderImage }: ImageSource): ReactNode {
  const [area, onLayout] = useLayoutSize();
  const aspectRatio = IMAGE_SIZES[format].width / IMAGE_SIZES[format].height;
  return (
    <Column fill align="center" justify="center" onLayout={onLayout} style={styles.previewArea}>
      <View testID="image-preview" style={styles.preview}>
        {area && renderImage(Math.min(area.width, area.height * aspectRatio))}
      </View>
    </Column>
  );
}

interface ShareControlsProps extends ImageSource {
  privacy: Privacy;
  onChangePrivacy: (privacy: Privacy) => void;
  /** A control shown beside "Hide details". */
  children: ReactNode;
}

export function ShareControls({
  format,
  renderImage,
  privacy,
  onChangePrivacy,
  children,
}: ShareControlsProps): ReactNode {
  const [exportState, setExportState] = useState<ExportOutcome | "exporting" | null>(null);
  const [isChoosingPrivacy, setIsChoosingPrivacy] = useState(false);

  return (
    <Column gap="sm" style={styles.controls}>
      <Row>
        <Column fill>{children}</Column>
        <Button
          variant="tonal"
          icon="eye-off-outline"
          label="Hide details"
          onPress={() => setIsChoosingPrivacy(true)}
        />
      </Row>
      {exportState === "failed" && (
        <InlineMessage tone="error" isCentered text="Could not share the image. Try again." />
      )}
      <Button
        icon="share-social"
        label="Share image"
        isDisabled={exportState === "exporting"}
        onPress={() => setExportState("exporting")}
      />
      {exportState === "exporting" && (
        <ImageExporter
          size={IMAGE_SIZES[format]}
          fileName="leeway-wrapped.png"
          renderImage={renderImage}
          onFinished={setExportState}
        />
      )}
      {isChoosingPrivacy && (
        <PrivacySheet
          privacy={privacy}
          onChange={onChangePrivacy}
          onClose={() => setIsChoosingPrivacy(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  previewArea: { marginHorizontal: SPACE.lg },
  preview: { overflow: "hidden", borderRadius: RADIUS.hero },
  controls: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
