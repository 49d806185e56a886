import * as z from 'zod';
import { Refusal } from '../refusals';
import { plural } from '../words';

export const findingSchema = z.object({
  row: z.number().describe('As a spreadsheet numbers it, from 1'),
  column: z.string().nullable(),
  cause: z.string(),
});
export type Finding = z.infer<typeof findingSchema>;

export const MOST_FINDINGS = 1000;
const MOST_IN_DETAIL = 3;

export function placeOf({ row, column }: Finding): string {
  return column === null ? `Row ${row}` : `Row ${row}, ${column}`;
}

/** Counts every finding, and keeps the first ones. */
export class Findings {
  count = 0;
  private readonly kept: Finding[] = [];

  add(row: number, column: string | null, cause: string): void {
    if (++this.count <= MOST_FINDINGS) this.kept.push({ row, column, cause });
  }

  get first(): Finding[] {
    return [...this.kept].sort((a, b) => a.row - b.row);
  }

  throwIfAny(): void {
    if (this.count > 0) throw new RowsRefusal(this.first, this.count);
  }
}

export class RowsRefusal extends Refusal {
  constructor(
    readonly errors: Finding[],
    readonly errorCount: number = errors.length,
  ) {
    const named = errors.slice(0, MOST_IN_DETAIL).map((error) => `${placeOf(error)}: ${error.cause}`);
    super('bad_file', [`Nothing was imported: the file has ${plural(errorCount, 'error')}.`, ...named].join(' '));
  }
}

/** A cell's text, short enough to stand in a message. */
export function quoted(text: string): string {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}
