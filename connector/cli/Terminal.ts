import Table from 'cli-table3';
import { format } from 'date-fns/format';

const COLUMN_GAP = '  ';
/** Device names and column names come from outside, and must not control the terminal. */
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\n]/gu;
const BORDER_NAMES = [
  ...['top', 'top-mid', 'top-left', 'top-right'],
  ...['bottom', 'bottom-mid', 'bottom-left', 'bottom-right'],
  ...['left', 'left-mid', 'mid', 'mid-mid', 'right', 'right-mid'],
];

type Cell = string | number;

export interface OutputStreams {
  writeOutput(text: string): void;
  writeError(text: string): void;
}

function replaceControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, ' ');
}

/** Aligns by display width, so that East Asian text lines up too. */
function formatColumns(rows: Cell[][]): string {
  const table = new Table({
    chars: { ...Object.fromEntries(BORDER_NAMES.map((name) => [name, ''])), middle: COLUMN_GAP },
    style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
  });
  for (const row of rows) {
    table.push(row.map((cell) => replaceControlCharacters(String(cell)).replaceAll('\n', ' ')));
  }
  return table.toString().replace(/ +$/gm, '');
}

/** In this computer's time zone. */
export function formatTime(time: Date | number | string): string {
  return format(time, 'yyyy-MM-dd HH:mm');
}

/** Results go to standard output; warnings and errors go to standard error. */
export class Terminal {
  readonly streams: OutputStreams;

  constructor(streams: OutputStreams) {
    this.streams = streams;
  }

  printLine(text = ''): void {
    this.streams.writeOutput(`${replaceControlCharacters(text)}\n`);
  }

  printTable(headings: string[], rows: Cell[][]): void {
    this.printLine(formatColumns([headings.map((heading) => heading.toUpperCase()), ...rows]));
  }

  /** Prints indented name and value pairs, between empty lines. */
  printDetails(details: Record<string, Cell | undefined>): void {
    const rows = Object.entries(details).flatMap(([name, value]) =>
      value === undefined ? [] : [[`  ${name}`, value]],
    );
    this.printLine(`\n${formatColumns(rows)}\n`);
  }

  printWarning(text: string | undefined): void {
    if (text) this.streams.writeError(`warning: ${replaceControlCharacters(text)}\n`);
  }

  printError(text: string): void {
    this.streams.writeError(`error: ${replaceControlCharacters(text)}\n`);
  }
}
