export type ColumnType = 'text' | 'integer' | 'real' | 'boolean' | 'json';

export interface Column<Value = unknown> {
  type: ColumnType;
  nullable: boolean;
  /** Never set: it carries the type of the column's values. */
  value?: Value;
}

export type RowOf<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends Column<infer Value> ? Value : never;
};

const column = <Value>(type: ColumnType): Column<Value> => ({ type, nullable: false });

export const text = column<string>('text');
/** ISO 8601 in UTC with milliseconds, so that instants compare and sort as text. */
export const instant = text;
export const integer = column<number>('integer');
/** In the currency's minor unit. */
export const money = integer;
export const real = column<number>('real');
export const boolean = column<boolean>('boolean');
export const choice = <Value extends string>() => column<Value>('text');
export const json = <Value>() => column<Value>('json');
export const nullable = <Value>({ type }: Column<Value>): Column<Value | null> => ({
  type,
  nullable: true,
});
