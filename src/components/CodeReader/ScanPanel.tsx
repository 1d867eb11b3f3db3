import { useIsFocused } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { useDevice } from "../../hooks/contexts";
import { Button } from "../UI/Button";
import { HeroCard } from "../UI/HeroCard";
import { IconTile } from "../UI/IconTile";
import { InlineMessage } from "../UI/InlineMessage";
import { Row } from "../UI/Layout";
import { Text } from "../UI/Text";
import { Viewfinder } from "./Viewfinder";

interface ScanPanelProps {
  instructions: string;
  onStart: () => void;
  onScan: (text: string) => void;
  /** Further ways to supply a code, shown while the camera is off. */
  children: ReactNode;
}

export function ScanPanel({ instructions, onStart, onScan, children }: ScanPanelProps): ReactNode {
  const { scanner, systemUi } = useDevice();
  const isFocused = useIsFocused();
  const [cameraState, setCameraState] = useState<"off" | "on" | "denied" | "failed">("off");
  const lastScanRef = useRef<string | null>(null);

  function startScanning(): void {
    onStart();
    lastScanRef.current = null;
    scanner.requestPermission().then(
      (permission) => setCameraState(permission === "granted" ? "on" : "denied"),
      () => setCameraState("failed"),
    );
  }

  function reportNewScan(text: string): void {
    if (text === lastScanRef.current) return;
    lastScanRef.current = text;
    onScan(text);
  }

  if (cameraState === "on" && isFocused) {
    return (
      <Viewfinder
        onScan={reportNewScan}
        onError={() => setCameraState("failed")}
        onClose={() => setCameraState("off")}
      />
    );
  }

  return (
    <HeroCard>
      <Row gap="md">
        <IconTile icon="qr-code" size={56} />
        <Text variant="label" fill>
          {instructions}
        </Text>
      </Row>
      <Button icon="scan" label="Scan QR" onPress={startScanning} />
      {cameraState === "denied" && (
        <>
          <InlineMessage
            tone="warning"
            text="Leeway isn't allowed to use the camera. Allow it in your phone's settings, or paste the code below."
          />
          <Button variant="link" label="Open settings" onPress={systemUi.openAppSettings} />
        </>
      )}
      {cameraState === "failed" && (
        <InlineMessage
          tone="warning"
          text="The camera didn't start. Choose a picture or paste the code instead."
        />
      )}
      {children}
    </HeroCard>
  );
}
