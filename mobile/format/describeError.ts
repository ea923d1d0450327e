import { ConnectorError, type ConnectorErrorCode } from '@/api/ConnectorError';
import { text } from '@/text';

export function describeErrorCode(code: ConnectorErrorCode): string {
  return text.errors.byCode[code];
}

/** The users' words for a caught value. Never the error's own message. */
export function describeError(error: unknown): string {
  return error instanceof ConnectorError ? describeErrorCode(error.code) : text.errors.unexpected;
}
