import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "../types/device";

export const files: Files = {
  // The share sheet offers Files and Drive, and needs no storage permission.
  async saveTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
  },
  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
