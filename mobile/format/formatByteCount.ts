import { formatNumber, type NumberSeparators } from '@rowpad/protocol/values/number';

import { text } from '@/text';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** `340 KB`, `2.4 MB`. Rounds up, so that a size over a limit never reads as the limit. */
export function formatByteCount(byteCount: number, separators: NumberSeparators): string {
  if (byteCount < BYTES_PER_MB) return text.values.kilobytes(Math.ceil(byteCount / BYTES_PER_KB));
  const megabytes = Math.ceil((10 * byteCount) / BYTES_PER_MB) / 10;
  return text.values.megabytes(formatNumber(String(megabytes), separators));
}
