import type { ActionContext } from "./context";

/** Each action reports its own failure in a notice. */
export interface SharingActions {
  copyText(text: string): void;
  shareText(text: string): void;
  saveTextFile(fileName: string, text: string): void;
}

export function createSharingActions({ device, showNotice }: ActionContext): SharingActions {
  return {
    copyText: (text) =>
      device.clipboard.writeText(text).then(
        () => showNotice("Copied"),
        () => showNotice("Could not copy. Try again.", "error"),
      ),
    shareText: (text) =>
      device.sharing
        .shareText(text)
        .catch(() => showNotice("Could not share. Try again.", "error")),
    saveTextFile: (fileName, text) =>
      device.files
        .saveTextFile(fileName, text)
        .catch(() => showNotice("Could not make the file. Try again.", "error")),
  };
}
