export const CONTENT_TYPE_BY_IMAGE_FORMAT = {
  jpg: 'image/jpeg',
  png: 'image/png',
  bmp: 'image/bmp',
} as const;

export type ImageFormat = keyof typeof CONTENT_TYPE_BY_IMAGE_FORMAT;
