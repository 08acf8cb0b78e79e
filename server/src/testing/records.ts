export const PASSWORD = 'correct horse';
/** The test servers' clocks start here: a Tuesday morning, with London on UTC. */
export const START_MS = Date.parse('2027-01-12T08:00:00Z');
export const DAY_MS = 24 * 3_600_000;

const user = (username, role) => ({
  username,
  displayName: `The ${username}`,
  role,
  password: PASSWORD,
});

/** What every test company has, besides its dispatcher `dispatcher`. */
export const BASICS = {
  users: [user('engineer', 'engineer'), user('colleague', 'engineer'), user('driver', 'driver')],
  customers: [
    { ref: 'C1', name: 'Ada Okafor', addressLines: ['1 Mill Lane'], postcode: 'LS1 1AA' },
    { ref: 'C2', name: 'Ben Singh' },
  ],
  products: [{ code: 'WM1', description: 'Washing machine', price: 10_000, stockQty: 4 }],
  spareParts: [{ code: 'PUMP', description: 'Drain pump', price: 2500, stockQty: 5, cost: 1000 }],
  priceList: [{ code: 'CALL', description: 'Call-out', unitPrice: 4000, category: 'callOut' }],
};

/** A one-hour slot that starts an hour after `START_MS`, some days off. */
export function slot(days = 0) {
  const startMs = START_MS + days * DAY_MS + 3_600_000;
  return {
    scheduledStart: new Date(startMs).toISOString(),
    scheduledEnd: new Date(startMs + 3_600_000).toISOString(),
  };
}

export function serviceJob(number, fields = {}) {
  return {
    number,
    type: 'serviceJob',
    customer: 'C1',
    assignee: 'engineer',
    ...slot(),
    itemDescription: 'Washing machine',
    ...fields,
  };
}

/** Its balance is 120.00. */
export function delivery(number, fields = {}) {
  const lines = [{ ref: '1', product: 'WM1', qty: 1, serialRequired: true }];
  return serviceJob(number, { type: 'delivery', assignee: 'driver', lines, ...fields });
}

/** Bytes that start as a JPEG does, and differ by `label`. */
export const jpeg = (label = '') =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.from(`image ${label}`)]);
