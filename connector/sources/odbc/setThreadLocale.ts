import koffi from 'koffi';

const LC_CTYPE_MASK = 1;

/**
 * unixODBC converts SQL text to the locale's encoding for a driver without wide-character
 * functions, and Node runs in the ASCII-only C locale. This affects the calling thread alone.
 */
export function setThreadLocaleToUtf8(): void {
  if (process.platform !== 'linux') return;
  const cLibrary = koffi.load(null);
  const createLocale = cLibrary.func('void *newlocale(int mask, const char *name, void *base)');
  const activateLocale = cLibrary.func('void *uselocale(void *locale)');
  activateLocale(createLocale(LC_CTYPE_MASK, 'C.UTF-8', null));
}
