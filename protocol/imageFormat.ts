export const CONTENT_TYPE_BY_IMAGE_FORMAT = {
  jpg: 'image/jpeg',
  png: 'image/png',
  bmp: 'image/bmp',
} as const;

export type ImageFormat = keyof typeof CONTENT_TYPE_BY_IMAGE_FORMAT;

/** The content type that the extension of `path` stands for. */
export function getContentTypeOfPath(path: string): string {
  const entries = Object.entries(CONTENT_TYPE_BY_IMAGE_FORMAT);
  return entries.find(([format]) => path.endsWith(`.${format}`))?.[1] ?? 'application/octet-stream';
}
