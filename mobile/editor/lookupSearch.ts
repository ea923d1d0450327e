import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import type { LookupOption } from '@rowpad/protocol/record';
import { foldSearchText } from '@rowpad/protocol/search';

const foldedTextsByOptions = new WeakMap<readonly LookupOption[], string[]>();

/** Folds the texts of `options` once for as long as that array lives. */
export function getFoldedTexts(options: readonly LookupOption[]): string[] {
  return getOrCreate(foldedTextsByOptions, options, () =>
    options.map(({ text }) => foldSearchText(text)),
  );
}

/** The options whose text contains `search`, ignoring case, in their original order. */
export function filterLookupOptions(options: LookupOption[], search: string): LookupOption[] {
  const foldedSearch = foldSearchText(search.trim());
  if (foldedSearch === '') return options;
  const foldedTexts = getFoldedTexts(options);
  return options.filter((_, index) => foldedTexts[index]?.includes(foldedSearch));
}
