import { captureImage } from "../../src/device/captureImage";
import { clipboard } from "../../src/device/clipboard";
import type { Files, Sharing } from "../../src/types/device";
import { readDevSettings } from "../settings";

function assertSharingWorks(): void {
  if (readDevSettings().failsSharing) throw new Error("Dev setting failsSharing is enabled");
}

function downloadFile(fileName: string, dataUri: string): void {
  assertSharingWorks();
  Object.assign(document.createElement("a"), { href: dataUri, download: fileName }).click();
}

/** A browser has no share sheet, so text is copied and images are downloaded. */
export const browserSharing: Sharing = {
  captureImage,
  async shareText(text) {
    assertSharingWorks();
    await clipboard.writeText(text);
  },
  shareImage: async (base64Png, fileName) =>
    downloadFile(fileName, `data:image/png;base64,${base64Png}`),
};

export const browserFiles: Files = {
  saveTextFile: async (fileName, text) =>
    downloadFile(fileName, `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`),
  async pickFile() {
    const { getDocumentAsync } = await import("expo-document-picker");
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
