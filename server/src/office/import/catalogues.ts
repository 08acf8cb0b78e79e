import { fromStoredValues, type Product, type SparePart } from '@field-service/domain';
import { storeCounts, type ImportedCount } from '../../changes/stock';
import { columnNames, selectValues } from '../../storage/records';
import type { Issues } from './issues';
import { compare, given, load, putIfChanged, type Chunk, type Entry } from './step';

const NO_COUNT: ImportedCount = { importedQty: null, countRef: null };

const codesOf = (entries: readonly { record: { code: string } }[]) =>
  entries.map(({ record }) => record.code);

function toProduct(
  issues: Issues,
  { record, path }: Entry<'products' | 'spareParts'>,
  known?: Product,
): Product | null {
  const needed = issues.complete(path, {
    description: record.description ?? known?.description,
    price: record.price ?? known?.price,
  });
  const { code } = record;
  const stockQty = record.stockQty ?? known?.stockQty ?? 0;
  return (
    needed && {
      id: code,
      code,
      ...needed,
      stockQty,
      active: record.active ?? known?.active ?? true,
    }
  );
}

export async function importProducts(chunk: Chunk<'products'>): Promise<void> {
  await load(chunk, 'products', 'id', codesOf(chunk.entries));
  for (const entry of chunk.entries) {
    const product = toProduct(chunk.issues, entry, chunk.rows.get('products', entry.record.code));
    if (product) chunk.count(putIfChanged(chunk.rows, 'products', product));
  }
}

/** Null for a count that repeats the last, which is old news and must not undo the field's movements. */
function newCount(
  { stockQty, countRef }: Entry<'spareParts'>['record'],
  last: ImportedCount | undefined,
): ImportedCount | null {
  if (stockQty === undefined) return last ? null : NO_COUNT;
  const isSameRef = countRef === undefined || countRef === last?.countRef;
  if (stockQty === last?.importedQty && isSameRef) return null;
  return { importedQty: stockQty, countRef: countRef ?? null };
}

export async function importSpareParts(chunk: Chunk<'spareParts'>): Promise<void> {
  const { entries, commit, issues } = chunk;
  const filter = { by: 'id', values: codesOf(entries) } as const;
  const columns = [...columnNames('spareParts'), 'importedQty', 'countRef'];
  const stored = await selectValues(commit.db, commit.company.id, 'spareParts', filter, columns);
  const byCode = new Map(
    stored.map((values) => {
      const part = Object.assign(fromStoredValues('spareParts', values), {
        importedQty: values.at(-2) as number | null,
        countRef: values.at(-1) as string | null,
      });
      return [part.code, part];
    }),
  );
  const changed: (SparePart & ImportedCount)[] = [];
  const counted: typeof changed = [];
  for (const entry of entries) {
    const { record } = entry;
    const known = byCode.get(record.code);
    const product = toProduct(issues, entry, known);
    if (!product) continue;
    const count = newCount(record, known);
    const { importedQty, countRef } = count ?? known ?? NO_COUNT;
    const stockQty = known && !count ? known.stockQty : product.stockQty;
    const cost = given(record.cost, known?.cost ?? null);
    // Adding fields after a spread gives each part a hidden class of its own, of about a kilobyte.
    const part = Object.assign(product, { stockQty, cost, importedQty, countRef });
    const tally = compare('spareParts', known, part);
    if (count) counted.push(part);
    else if (tally !== 'unchanged') changed.push(part);
    chunk.count(tally);
  }
  await storeCounts(commit, counted);
  await commit.putRows('spareParts', changed, ({ importedQty, countRef }) => ({
    importedQty,
    countRef,
  }));
}

export async function importPriceList(chunk: Chunk<'priceList'>): Promise<void> {
  const { entries, rows, issues } = chunk;
  await load(chunk, 'priceList', 'id', codesOf(entries));
  for (const { record, path } of entries) {
    const { code } = record;
    const known = rows.get('priceList', code);
    const needed = issues.complete(path, {
      description: record.description ?? known?.description,
      unitPrice: record.unitPrice ?? known?.unitPrice,
    });
    if (!needed) continue;
    const category = record.category ?? known?.category ?? 'other';
    if (needed.unitPrice < 0 && category !== 'discount') {
      issues.add([...path, 'unitPrice'], 'only a discount can be below zero');
    }
    const taxable = record.taxable ?? known?.taxable ?? true;
    const active = record.active ?? known?.active ?? true;
    chunk.count(
      putIfChanged(rows, 'priceList', {
        id: code,
        code,
        ...needed,
        category,
        taxable,
        active,
        unit: given(record.unit, known?.unit ?? null),
        minimumQuantity: given(record.minimumQuantity, known?.minimumQuantity ?? null),
        cost: given(record.cost, known?.cost ?? null),
      }),
    );
  }
}
