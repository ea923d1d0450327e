export const CONTENT_TYPE_BY_IMAGE_FORMAT = {
  jpg: 'image/jpeg',
  png: 'image/png',
  bmp: 'image/bmp',
} as const;

export type ImageFormat = keyof typeof CONTENT_TYPE_BY_IMAGE_FORMAT;

export const IMAGE_FORMATS = Object.keys(CONTENT_TYPE_BY_IMAGE_FORMAT) as ImageFormat[];

/** The format that the extension of `path` stands for. */
export function getFormatOfPath(path: string): ImageFormat {
  return IMAGE_FORMATS.find((format) => path.endsWith(`.${format}`)) ?? 'jpg';
}
