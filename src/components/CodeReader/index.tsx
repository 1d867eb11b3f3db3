import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { LIMITS } from "../../constants/limits";
import { SPACE } from "../../constants/tokens";
import type { CodeKind, DecodeResult } from "../../domain/codes/frame";
import { useDevice } from "../../hooks/contexts";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useStoreValue } from "../../hooks/useStore";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { Button } from "../UI/Button";
import { Card } from "../UI/Card";
import { Row } from "../UI/Layout";
import { TextField } from "../UI/TextField";
import { RefusalBanner, type Refusal } from "./RefusalBanner";
import { ScanPanel } from "./ScanPanel";

interface CodeReaderProps<Value> {
  title: string;
  instructions: string;
  kind: CodeKind;
  decode: (text: string) => DecodeResult<Value>;
  onDecoded: (value: Value) => void;
}

/** The screen that takes a code from the camera, a picture, a file, the clipboard or a field. */
export function CodeReader<Value>({
  title,
  instructions,
  kind,
  decode,
  onDecoded,
}: CodeReaderProps<Value>): ReactNode {
  const navigation = useAppNavigation();
  const { clipboard, files, haptics, photos, scanner } = useDevice();
  const showNotice = useStoreValue((state) => state.showNotice);
  const scrollRef = useRef<ScrollView>(null);
  const [fieldText, setFieldText] = useState("");
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  function showRefusal(newRefusal: Refusal): void {
    setRefusal(newRefusal);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function submitText(text: string, source: Refusal["source"], result = decode(text)): void {
    if (result.cause) {
      showRefusal({ cause: result.cause, source, text });
    } else {
      haptics.playSuccess();
      onDecoded(result.value);
    }
  }

  function changeFieldText(text: string, { reportsRefusal = false } = {}): void {
    const result = decode(text);
    const isOversized = text.length > LIMITS.pastedCharacters;
    setFieldText(isOversized ? "" : text);
    setRefusal(null);
    if (!result.cause || reportsRefusal || isOversized) submitText(text, "text", result);
  }

  async function readClipboard(): Promise<void> {
    changeFieldText(await clipboard.readText(), { reportsRefusal: true });
  }

  async function readPicture(allowsCropping: boolean): Promise<void> {
    const uri = await photos.pickPicture({ allowsCropping });
    if (uri !== null) submitText((await scanner.scanImage(uri)).join("\n"), "picture");
  }

  async function readFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    if (file.byteCount > LIMITS.inflatedBytes) {
      showRefusal({ cause: "tooLarge", source: "file", text: "" });
    } else submitText(await file.readText(), "file");
  }

  function reportFailure(read: Promise<void>, sourceName: string): void {
    read.catch(() =>
      showNotice(`Could not read ${sourceName}. Paste the code into the field instead.`, "error"),
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
    >
      {refusal && (
        <RefusalBanner
          refusal={refusal}
          expectedKind={kind}
          onCropPicture={() => reportFailure(readPicture(true), "that picture")}
        />
      )}
      <ScanPanel
        onStart={() => setRefusal(null)}
        instructions={instructions}
        onScan={(text) => submitText(text, "camera")}
      >
        <Button
          variant="outline"
          icon="image-outline"
          label="Choose a picture"
          onPress={() => reportFailure(readPicture(false), "that picture")}
        />
        {kind === "backup" && (
          <Button
            variant="outline"
            icon="document-outline"
            label="Choose a file"
            onPress={() => reportFailure(readFile(), "that file")}
          />
        )}
      </ScanPanel>
      <Card gap="md">
        <TextField
          label="Code"
          placeholder="Paste the code, or the whole message"
          multiline
          autoCapitalize="none"
          spellCheck={false}
          value={fieldText}
          onChangeText={(text) => changeFieldText(text)}
          style={styles.field}
        />
        <Row>
          <Button
            fill
            variant="tonal"
            icon="clipboard-outline"
            label="Paste"
            onPress={() => reportFailure(readClipboard(), "the clipboard")}
          />
          <Button
            fill
            variant="tonal"
            label="Continue"
            onPress={() => submitText(fieldText, "text")}
          />
        </Row>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { height: 88, paddingTop: SPACE.md, textAlignVertical: "top" },
});
