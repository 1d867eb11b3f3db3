import * as v from "valibot";
import { MINUTES_PER_DAY } from "../times";
import { SizeLimitError } from "./compression";

// The packed schemas check structure. The unpacked result is checked again by the app's schemas.

const MAX_DAY_OFFSET = 100_000;

export const IndexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const MinutesSchema = v.pipe(IndexSchema, v.maxValue(MINUTES_PER_DAY - 1));
export const DayOffsetSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(-MAX_DAY_OFFSET),
  v.maxValue(MAX_DAY_OFFSET),
);

/** Turns rows into columns, and columns into rows. Similar values side by side deflate better. */
export function transposeTable(table: readonly (readonly unknown[])[]): unknown[][] {
  return (table[0] ?? []).map((_, index) => table.map((line) => line[index]));
}

/** Reads a table stored by column, and outputs its rows. */
export function createTableSchema<const Cells extends v.TupleItems>(
  cellSchemas: Cells,
  maxRowCount: number,
): v.GenericSchema<unknown, v.InferOutput<v.StrictTupleSchema<Cells, undefined>>[]> {
  return v.pipe(
    v.array(v.array(v.unknown())),
    v.check((columns) => columns.every((column) => column.length === columns[0]?.length)),
    v.transform((columns): unknown => {
      const rowCount = columns[0]?.length ?? 0;
      if (rowCount > maxRowCount) {
        throw new SizeLimitError(`rowCount ${rowCount} exceeds ${maxRowCount}`);
      }
      return transposeTable(columns);
    }),
    v.array(v.strictTuple(cellSchemas)),
  );
}

export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside a list of ${items.length}`);
  }
  return item;
}

export interface LookupTable<Row> {
  rows: Row[];
  /** Returns the index of an equal row, appending `row` if there is none. */
  addRow(row: Row): number;
}

export function createLookupTable<Row extends unknown[]>(): LookupTable<Row> {
  const rows: Row[] = [];
  const indexes = new Map<string, number>();
  return {
    rows,
    addRow(row) {
      const key = JSON.stringify(row);
      const index = indexes.get(key) ?? rows.push(row) - 1;
      indexes.set(key, index);
      return index;
    },
  };
}

/** Codes hold no ids, so an unpacked item takes its id from its index. */
export function toId(index: number): string {
  return (index + 1).toString(36);
}
