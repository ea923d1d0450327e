interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down so that its longer side is at most `maxPx`. Never enlarges. */
export function fitImageSize({ width, height }: ImageSize, maxPx: number): ImageSize {
  const scale = Math.min(1, maxPx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
