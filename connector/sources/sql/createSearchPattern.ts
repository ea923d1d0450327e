import { foldSearchText } from '@rowpad/protocol/search';

/** No later code point has a case mapping. */
const MAX_CASED_CODE_POINT = 0x1e943;

let charactersByFoldedText: Map<string, string[]> | undefined;

/** The inverse of `foldSearchText`, for single characters. */
function findUnfoldedCharacters(foldedCharacter: string): string[] {
  if (!charactersByFoldedText) {
    charactersByFoldedText = new Map();
    for (let codePoint = 0; codePoint <= MAX_CASED_CODE_POINT; codePoint += 1) {
      const character = String.fromCodePoint(codePoint);
      if (!/\p{Changes_When_Casefolded}|\p{Changes_When_Lowercased}/u.test(character)) continue;
      const folded = foldSearchText(character);
      charactersByFoldedText.set(folded, [
        ...(charactersByFoldedText.get(folded) ?? []),
        character,
      ]);
    }
  }
  return charactersByFoldedText.get(foldedCharacter) ?? [];
}

function getSpellings(foldedCharacter: string): string[] {
  const spellings = [foldedCharacter, ...findUnfoldedCharacters(foldedCharacter)];
  return [...new Set([...spellings, ...spellings.map((spelling) => spelling.normalize('NFD'))])];
}

/**
 * A case-sensitive regular expression that matches every spelling of `foldedText`, so that the
 * result does not depend on the database's locale or collation. `isStorable` excludes spellings
 * that the database's encoding lacks.
 */
export function createSearchPattern(
  foldedText: string,
  isStorable: (spelling: string) => boolean = () => true,
): string {
  const groups = [...foldedText].map((character) => {
    const spellings = getSpellings(character).filter(
      (spelling) => spelling === character || isStorable(spelling),
    );
    const alternatives = spellings.map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
    return alternatives.length === 1 ? alternatives.join('') : `(?:${alternatives.join('|')})`;
  });
  return groups.join('');
}

/**
 * A LIKE pattern for text whose ASCII letters are in lower case. It accepts everything that
 * `createSearchPattern` matches, and more: a character with other spellings becomes a wildcard.
 */
export function createLikePrefilter(foldedText: string): string {
  const parts = [...foldedText].map((character) => {
    const hasOtherSpellings = getSpellings(character).some(
      (spelling) => spelling !== character && !/^[A-Z]$/.test(spelling),
    );
    return hasOtherSpellings ? '%' : character.replace(/[\\%_]/, '\\$&');
  });
  return `%${parts.join('')}%`;
}
