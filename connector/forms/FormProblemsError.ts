import { formatProblem, type FormProblem } from './checkDesigns';

/** The message is `summary` followed by one indented line a problem. */
export class FormProblemsError extends Error {
  override readonly name = 'FormProblemsError';
  readonly problems: FormProblem[];

  constructor(summary: string, problems: FormProblem[]) {
    super([summary, ...problems.map((problem) => `  ${formatProblem(problem)}`)].join('\n'));
    this.problems = problems;
  }
}
