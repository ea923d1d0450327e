import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MAX_EXPRESSION_DEPTH, MAX_EXPRESSION_LENGTH } from '../limits';
import { ExpressionError } from './ExpressionError';
import { parseExpression } from './parseExpression';

it.each([
  ['[Qty] *', 'received the end at position 8'],
  ['(1 + 2', 'expected ), received the end at position 7'],
  ['1 2', 'expected an operator, received 2 at position 3'],
  ['[Qty', 'unclosed [ at position 1'],
  ['[a] = "Fail', 'unclosed " at position 7'],
  ['1 % 2', 'unexpected character % at position 3'],
  ['MAX([a])', 'received MAX at position 1'],
  ['1 < 2 < 3', 'expected an operator, received < at position 7'],
  ['1e9999', 'number is too large at position 1'],
])('refuses %s with its position', (source, message) => {
  expect(() => parseExpression(source)).toThrow(message);
});

it('reads a doubled delimiter as a literal one', () => {
  expect(parseExpression('[a]]b] = "6"" pipe"')).toMatchObject({
    left: { name: 'a]b' },
    right: { value: '6" pipe' },
  });
});

it('refuses an expression over the length limit', () => {
  const source = '1+'.repeat(MAX_EXPRESSION_LENGTH) + '1';
  expect(() => parseExpression(source)).toThrow(`exceeds ${MAX_EXPRESSION_LENGTH} characters`);
});

it.each(['(', '-', 'NOT '])('refuses %s nested past the depth limit', (prefix) => {
  const source = `${prefix.repeat(MAX_EXPRESSION_DEPTH + 1)}1`;
  expect(() => parseExpression(source)).toThrow(`exceeds ${MAX_EXPRESSION_DEPTH} levels`);
});

it('returns a tree or throws an ExpressionError for any text', () => {
  const lexemes = [
    '1',
    '.',
    'e',
    '[',
    ']',
    '[a]',
    '"',
    "'",
    '(',
    ')',
    '-',
    '*',
    '<',
    '=',
    ' AND ',
    'NOT ',
    'SUM',
  ];
  const source = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...lexemes) }),
  );
  fc.assert(
    fc.property(source, (text) => {
      try {
        return 'kind' in parseExpression(text);
      } catch (error) {
        return error instanceof ExpressionError && error.position <= text.length + 1;
      }
    }),
    { numRuns: 3000 },
  );
});
