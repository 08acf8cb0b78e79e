import { officeIds } from '../../storage/records';
import { given, load, putIfChanged, type Chunk } from './step';

export async function importCustomers(chunk: Chunk<'customers'>): Promise<void> {
  const { entries, commit, rows, issues } = chunk;
  const ids = entries.map(({ record }) =>
    officeIds.record(commit.company, 'customers', record.ref),
  );
  await load(chunk, 'customers', 'id', ids);
  for (const [index, { record, path }] of entries.entries()) {
    const id = ids[index] ?? '';
    const known = rows.get('customers', id);
    const needed = issues.complete(path, { name: record.name ?? known?.name });
    const [lat, lng] = [
      given(record.lat, known?.lat ?? null),
      given(record.lng, known?.lng ?? null),
    ];
    if ((lat === null) !== (lng === null)) {
      issues.add([...path, lat === null ? 'lat' : 'lng'], 'lat and lng must be given together');
    }
    if (!needed) continue;
    const customer = {
      id,
      ref: record.ref,
      ...needed,
      addressLines: record.addressLines ?? known?.addressLines ?? [],
      postcode: given(record.postcode, known?.postcode) ?? '',
      lat,
      lng,
      phoneNote: given(record.phoneNote, known?.phoneNote) ?? '',
    };
    chunk.count(putIfChanged(rows, 'customers', customer));
  }
}

export async function importOrders(chunk: Chunk<'orders'>): Promise<void> {
  const { entries, commit, rows, issues } = chunk;
  const { company } = commit;
  const customerId = (ref: string | undefined) =>
    ref && officeIds.record(company, 'customers', ref);
  await load(
    chunk,
    'customers',
    'id',
    entries.map(({ record }) => customerId(record.customer)),
  );
  // By number, so that booking an order that the field made does not make a second one.
  const stored = await load(
    chunk,
    'orders',
    'number',
    entries.map(({ record }) => record.number),
  );
  const byNumber = new Map(stored.map((order) => [order.number, order]));
  for (const { record, path } of entries) {
    const { number } = record;
    const known = byNumber.get(number);
    const needed = issues.complete(path, {
      customer: customerId(record.customer) ?? known?.customerId,
    });
    if (!needed) continue;
    if (record.customer && !rows.get('customers', needed.customer)) {
      issues.add([...path, 'customer'], `there is no customer ${record.customer}`);
      continue;
    }
    const order = known ?? {
      id: officeIds.record(company, 'orders', number),
      number,
      jobId: null,
      status: 'open' as const,
      createdAt: commit.now,
    };
    chunk.count(putIfChanged(rows, 'orders', { ...order, customerId: needed.customer }));
  }
}
