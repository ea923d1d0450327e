import { MAX_EXPRESSION_LENGTH } from '../limits';
import { ExpressionError } from './ExpressionError';

export interface Token {
  kind: 'number' | 'text' | 'reference' | 'symbol' | 'end';
  /** Without quotes or brackets. Keywords are upper case. */
  value: string;
  position: number;
}

/** Removes the delimiters. Inside, the closing delimiter is written twice. */
function removeDelimiters(lexeme: string): string {
  const closingDelimiter = lexeme.slice(-1);
  return lexeme.slice(1, -1).replaceAll(closingDelimiter.repeat(2), closingDelimiter);
}

const TOKEN_RULES: { kind: Token['kind']; pattern: RegExp; getValue(lexeme: string): string }[] = [
  { kind: 'number', pattern: /^(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/i, getValue: (lexeme) => lexeme },
  { kind: 'text', pattern: /^(?:"(?:[^"]|"")*"|'(?:[^']|'')*')/, getValue: removeDelimiters },
  { kind: 'reference', pattern: /^\[(?:[^\]]|\]\])+\]/, getValue: removeDelimiters },
  {
    kind: 'symbol',
    pattern: /^(?:[a-z]+|<>|!=|<=|>=|[-+*/()=<>])/i,
    getValue: (lexeme) => (lexeme === '!=' ? '<>' : lexeme.toUpperCase()),
  },
];

function readToken(text: string, position: number): { token: Token; length: number } {
  for (const { kind, pattern, getValue } of TOKEN_RULES) {
    const lexeme = pattern.exec(text)?.[0];
    if (lexeme)
      return { token: { kind, value: getValue(lexeme), position }, length: lexeme.length };
  }
  const character = text.charAt(0);
  const reason = `["'`.includes(character) ? 'unclosed' : 'unexpected character';
  throw new ExpressionError(`${reason} ${character}`, position);
}

/** Splits `source` into tokens; the last is of kind `end`. */
export function tokenizeExpression(source: string): Token[] {
  if (source.length > MAX_EXPRESSION_LENGTH) {
    const reason = `expression exceeds ${MAX_EXPRESSION_LENGTH} characters`;
    throw new ExpressionError(reason, MAX_EXPRESSION_LENGTH + 1);
  }
  const tokens: Token[] = [];
  let remainder = source.trimStart();
  while (remainder) {
    const { token, length } = readToken(remainder, source.length - remainder.length + 1);
    tokens.push(token);
    remainder = remainder.slice(length).trimStart();
  }
  return [...tokens, { kind: 'end', value: '', position: source.length + 1 }];
}
