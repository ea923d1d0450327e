import { SourceError } from '../SourceError';

/** An unescaped `/`, `?` or `#` would turn part of a password into a host or database name. */
export function checkServerUrl(url: string): void {
  const hasUnescapedPassword = /^[^/]+\/\/[^/?#@]*:[^@]*[/?#][^=]*@/.test(url);
  if (hasUnescapedPassword || !URL.canParse(url)) {
    throw new SourceError(
      'source_refused',
      'The source is not a valid URL; percent-encode any of / ? # % in the password',
    );
  }
}
