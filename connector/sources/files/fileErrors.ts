import { describeFileError } from '../../state/errors';
import { SourceError } from '../SourceError';

/** The content of a file cannot be read, or can be read in more than one way. */
export class FileContentError extends Error {
  override readonly name = 'FileContentError';
}

export function formatMebibytes(byteCount: number): string {
  return `${Math.ceil(byteCount / 2 ** 20)} MiB`;
}

/** A failure to read or write `path` can be fixed on the desktop, so the caller may retry. */
export function convertFileError(error: unknown, action: 'read' | 'write', path: string) {
  if (error instanceof SourceError) return error;
  const message = `Cannot ${action} ${path}: ${describeFileError(error)}`;
  return new SourceError('source_unavailable', message, { cause: error });
}
