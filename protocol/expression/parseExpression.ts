import { MAX_EXPRESSION_DEPTH } from '../limits';
import { parseNumberText } from '../values/number';
import { ExpressionError } from './ExpressionError';
import type { Expression } from './syntaxTree';
import { tokenizeExpression, type Token } from './tokenizeExpression';

/** Recursive descent. The methods are ordered from the lowest precedence to the highest. */
class Parser {
  private readonly tokens: Token[];
  private tokenIndex = 0;
  private depth = 0;

  constructor(source: string) {
    this.tokens = tokenizeExpression(source);
  }

  parseAll(): Expression {
    const expression = this.parseDisjunction();
    if (this.peekToken().kind !== 'end') throw this.createError('an operator');
    return expression;
  }

  private parseDisjunction(): Expression {
    return this.parseLogical('OR', () => this.parseLogical('AND', () => this.parseNot()));
  }

  private parseLogical(operator: 'AND' | 'OR', parseOperand: () => Expression): Expression {
    let left = parseOperand();
    while (this.acceptSymbol([operator])) {
      left = { kind: 'logical', operator, left, right: parseOperand(), position: left.position };
    }
    return left;
  }

  private parseNot(): Expression {
    const { position } = this.peekToken();
    if (!this.acceptSymbol(['NOT'])) return this.parseComparison();
    return { kind: 'not', operand: this.parseNested(() => this.parseNot()), position };
  }

  private parseComparison(): Expression {
    const left = this.parseSum();
    const operator = this.acceptSymbol(['=', '<>', '<', '<=', '>', '>=']);
    if (!operator) return left;
    return { kind: 'comparison', operator, left, right: this.parseSum(), position: left.position };
  }

  private parseSum(): Expression {
    const parseProduct = () => this.parseArithmetic(['*', '/'], () => this.parseSigned());
    return this.parseArithmetic(['+', '-'], parseProduct);
  }

  private parseArithmetic(
    operators: ['+', '-'] | ['*', '/'],
    parseOperand: () => Expression,
  ): Expression {
    let left = parseOperand();
    for (;;) {
      const operator = this.acceptSymbol(operators);
      if (!operator) return left;
      left = { kind: 'arithmetic', operator, left, right: parseOperand(), position: left.position };
    }
  }

  private parseSigned(): Expression {
    const { position } = this.peekToken();
    const sign = this.acceptSymbol(['-', '+']);
    if (!sign) return this.parsePrimary();
    const operand = this.parseNested(() => this.parseSigned());
    return sign === '-' ? { kind: 'negation', operand, position } : operand;
  }

  private parsePrimary(): Expression {
    const { kind, value, position } = this.peekToken();
    if (kind === 'symbol' || kind === 'end') return this.parseKeywordOrGroup();
    this.tokenIndex += 1;
    if (kind === 'text') return { kind, value, position };
    if (kind === 'reference') return { kind, name: value, position };
    const canonicalNumber = parseNumberText(value);
    if (canonicalNumber === undefined) throw new ExpressionError('number is too large', position);
    return { kind, value: canonicalNumber, position };
  }

  private parseKeywordOrGroup(): Expression {
    const { value, position } = this.peekToken();
    if (value === '(') return this.parseGroup();
    if (this.acceptSymbol(['TRUE', 'FALSE'])) {
      return { kind: 'boolean', value: value === 'TRUE', position };
    }
    const aggregateFunction = this.acceptSymbol(['SUM', 'AVG', 'COUNT']);
    if (!aggregateFunction) throw this.createError('a number, "text", [Field], SUM, AVG or COUNT');
    return { kind: 'aggregate', aggregateFunction, operand: this.parseGroup(), position };
  }

  private parseGroup(): Expression {
    if (!this.acceptSymbol(['('])) throw this.createError('(');
    const expression = this.parseNested(() => this.parseDisjunction());
    if (!this.acceptSymbol([')'])) throw this.createError(')');
    return expression;
  }

  private parseNested(parseOperand: () => Expression): Expression {
    if (this.depth === MAX_EXPRESSION_DEPTH) {
      const reason = `nesting exceeds ${MAX_EXPRESSION_DEPTH} levels`;
      throw new ExpressionError(reason, this.peekToken().position);
    }
    this.depth += 1;
    const expression = parseOperand();
    this.depth -= 1;
    return expression;
  }

  private peekToken(): Token {
    const token = this.tokens[this.tokenIndex];
    if (!token) throw new RangeError(`tokenIndex ${this.tokenIndex} is past the end token`);
    return token;
  }

  private acceptSymbol<const Value extends string>(symbols: readonly Value[]): Value | undefined {
    const { kind, value } = this.peekToken();
    const symbol = kind === 'symbol' ? symbols.find((candidate) => candidate === value) : undefined;
    if (symbol) this.tokenIndex += 1;
    return symbol;
  }

  private createError(expected: string): ExpressionError {
    const { kind, value, position } = this.peekToken();
    const received = kind === 'end' ? 'the end' : value;
    return new ExpressionError(`expected ${expected}, received ${received}`, position);
  }
}

/** Parses a formula or a condition. Throws an ExpressionError. */
export function parseExpression(source: string): Expression {
  return new Parser(source).parseAll();
}
