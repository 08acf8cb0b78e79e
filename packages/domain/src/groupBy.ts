/** A look-up of rows by one of their fields. Each group keeps its rows' order. */
export function groupBy<Row, Field extends keyof Row>(rows: readonly Row[], field: Field) {
  const groups = new Map<Row[Field], Row[]>();
  for (const row of rows) {
    const group = groups.get(row[field]);
    if (group) group.push(row);
    else groups.set(row[field], [row]);
  }
  return (value: Row[Field]): Row[] => groups.get(value) ?? [];
}
