import { ROLE_NAMES, type Mapping, type Role } from './columns/roles';
import { columnLetters, shownText, UNCALCULATED, type Cell, type Row } from './sheet';
import { Unreadable } from './values/unreadable';

export interface CellProblem {
  column: number;
  /** Names the cell, quotes it and says what is wrong. */
  reason: string;
}

const SPREADSHEET_ERROR =
  /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|#{2,})$/;
const QUOTED_LENGTH = 30;

export type ColumnsByRole = Partial<Record<Role, number[]>>;

export function groupColumns(mapping: Mapping): ColumnsByRole {
  const groups: ColumnsByRole = {};
  mapping.forEach((role, column) => role && (groups[role] ??= []).push(column));
  return groups;
}

/** Reads one row's cells by role, and keeps a problem for each that can't be used. */
export class RowCells {
  readonly problems: CellProblem[] = [];

  constructor(
    private readonly row: Row,
    private readonly columns: ColumnsByRole,
  ) {}

  /** The value of each of the role's columns that could be read. */
  read<Value>(role: Role, reader: (cell: Cell) => Value | Unreadable): Value[] {
    const values: Value[] = [];
    for (const column of this.columns[role] ?? []) {
      const cell = this.row.cells[column];
      if (cell === undefined || cell === '') continue;
      const value = spoiled(cell) ?? reader(cell);
      if (value instanceof Unreadable) this.complain(role, value.complaint, column);
      else if (value !== null && value !== '') values.push(value);
    }
    return values;
  }

  complain(role: Role, complaint: string, column = this.longestColumn(role)) {
    const text = shownText(this.row.cells[column]);
    const quoted = text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
    const cell = `${ROLE_NAMES[role]} (${columnLetters(column)}${this.row.number})`;
    this.problems.push({ column, reason: `${cell}: ${text && `“${quoted}” `}${complaint}` });
  }

  private longestColumn(role: Role): number {
    const length = (column: number) => shownText(this.row.cells[column]).length;
    return this.columns[role]!.reduce((a, b) => (length(b) > length(a) ? b : a));
  }
}

function spoiled(cell: Cell): Unreadable | undefined {
  if (cell === UNCALCULATED) return new Unreadable('is a formula that was saved with no result');
  if (typeof cell !== 'string' || !SPREADSHEET_ERROR.test(cell)) return undefined;
  return new Unreadable('is a spreadsheet error');
}
