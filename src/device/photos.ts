import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from "expo-image-picker";
import type { Photos } from "../types/device";

const PROFILE_PHOTO_PIXELS = 160;

async function pickAsset(options: ImagePickerOptions): Promise<ImagePickerAsset | undefined> {
  const result = await launchImageLibraryAsync({ mediaTypes: "images", ...options });
  return result.assets?.[0];
}

export const photos: Photos = {
  async pickProfilePhoto() {
    const asset = await pickAsset({ allowsEditing: true, aspect: [1, 1] });
    if (!asset) return null;

    const side = Math.min(asset.width, asset.height);
    const originX = Math.floor((asset.width - side) / 2);
    const originY = Math.floor((asset.height - side) / 2);
    const image = await ImageManipulator.manipulate(asset.uri)
      .crop({ originX, originY, width: side, height: side })
      .resize({ width: PROFILE_PHOTO_PIXELS, height: PROFILE_PHOTO_PIXELS })
      .renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.8,
      base64: true,
    });
    return `data:image/jpeg;base64,${base64}`;
  },
  async pickPicture({ allowsCropping }) {
    const asset = await pickAsset({ allowsEditing: allowsCropping });
    return asset?.uri ?? null;
  },
};
