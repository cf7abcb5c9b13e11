import { BadCell, shownText } from './cells/text';
import { ROLE_NAMES, type Mapping, type Role } from './columns/roles';
import { columnLetters, type Cell, type SheetRow } from './files/sheet';

const QUOTED_LENGTH = 30;

type ColumnsByRole = Partial<Record<Role, number[]>>;

export function columnsByRole(mapping: Mapping): ColumnsByRole {
  const columns: ColumnsByRole = {};
  mapping.forEach((role, column) => role && (columns[role] ??= []).push(column));
  return columns;
}

/** Reads one row's cells by role, noting each that can't be understood in place of its value. */
export class RowReader {
  readonly problems: string[] = [];
  readonly badColumns: number[] = [];

  constructor(
    private readonly headers: string[],
    private readonly columns: ColumnsByRole,
    private readonly row: SheetRow,
  ) {}

  read<Value>(role: Role, readCell: (cell: Cell) => Value | undefined): Value[] {
    const values: Value[] = [];
    this.columns[role]?.forEach((column) => {
      const cell = this.row.cells[column];
      if (cell === undefined || cell === '') return;
      try {
        const value = readCell(cell);
        if (value !== undefined && value !== '') values.push(value);
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        this.blame(role, error.message, column);
      }
    });
    return values;
  }

  /** Fails the row, naming the cell. */
  blame(role: Role, complaint: string, column = this.columns[role]?.[0] ?? 0) {
    const name = this.headers[column]?.slice(0, QUOTED_LENGTH) || ROLE_NAMES[role];
    const text = shownText(this.row.cells[column]).slice(0, QUOTED_LENGTH);
    const place = `${name} (${columnLetters(column)}${this.row.number})`;
    this.problems.push(`${place}: ${text && `"${text}" `}${complaint}`);
    this.offer(role);
  }

  /** Lets the driver correct a role's cells. */
  offer(role: Role) {
    const added = this.columns[role]?.filter((column) => !this.badColumns.includes(column));
    this.badColumns.push(...(added ?? []));
  }
}

/** A day's list repeats a handful of times and durations over all its rows. */
export function remembering<Value>(readCell: (cell: Cell) => Value) {
  const known = new Map<Cell, Value>();
  return (cell: Cell): Value => {
    const value = known.get(cell) ?? readCell(cell);
    known.set(cell, value);
    return value;
  };
}
