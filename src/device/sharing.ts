import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "../types/device";
import { captureImage } from "./captureImage";

export const sharing: Sharing = {
  captureImage,
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareImage(base64Png, fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(base64Png, { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },
};
