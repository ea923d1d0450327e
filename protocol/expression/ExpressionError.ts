export class ExpressionError extends Error {
  override readonly name = 'ExpressionError';
  /** One-based position in the expression. */
  readonly position: number;

  constructor(reason: string, position: number) {
    super(`${reason} at position ${position}`);
    this.position = position;
  }
}
