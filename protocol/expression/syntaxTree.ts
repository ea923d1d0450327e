export type ArithmeticOperator = '+' | '-' | '*' | '/';
export type ComparisonOperator = '=' | '<>' | '<' | '<=' | '>' | '>=';
type LogicalOperator = 'AND' | 'OR';
export type AggregateFunction = 'SUM' | 'AVG' | 'COUNT';

export type Expression = { position: number } & (
  | { kind: 'number'; value: string }
  | { kind: 'text'; value: string }
  | { kind: 'boolean'; value: boolean }
  | { kind: 'reference'; name: string }
  | { kind: 'negation' | 'not'; operand: Expression }
  | { kind: 'aggregate'; aggregateFunction: AggregateFunction; operand: Expression }
  | { kind: 'arithmetic'; operator: ArithmeticOperator; left: Expression; right: Expression }
  | { kind: 'comparison'; operator: ComparisonOperator; left: Expression; right: Expression }
  | { kind: 'logical'; operator: LogicalOperator; left: Expression; right: Expression }
);

export type ExpressionOfKind<Kind extends Expression['kind']> = Extract<Expression, { kind: Kind }>;

export function getOperands(expression: Expression): Expression[] {
  if ('operand' in expression) return [expression.operand];
  return 'left' in expression ? [expression.left, expression.right] : [];
}

export function findReferences(expression: Expression): ExpressionOfKind<'reference'>[] {
  return expression.kind === 'reference'
    ? [expression]
    : getOperands(expression).flatMap(findReferences);
}
