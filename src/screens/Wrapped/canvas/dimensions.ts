/** In design units. */
export const PAGE_WIDTH = 390;
export const PAGE_MIN_HEIGHT = 600;
export const PAGE_PADDING = 24;
export const CARD_WIDTH = 360;

/** In pixels. */
export const IMAGE_SIZES = {
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
};

export type ImageFormat = keyof typeof IMAGE_SIZES;
