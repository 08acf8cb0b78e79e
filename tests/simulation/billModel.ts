import { derivedId } from '@field-service/domain';

/*
 * The bill, worked out from the whole of what people did, with no regard to the order of arrival.
 * All that it takes from the product is how a fitted part's lines are named.
 */

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);
const thousandths = (value) => BigInt(Math.round(value * 1000));
const least = (items, keyOf) => items.toSorted((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1))[0];

function divideHalfAway(dividend, divisor) {
  const sign = dividend < 0n ? -1n : 1n;
  return (sign * (2n * sign * dividend + divisor)) / (2n * divisor);
}

function gross({ quantity, unitPrice, taxable, taxRate, taxIncluded }) {
  const amount = divideHalfAway(thousandths(quantity ?? 1) * BigInt(unitPrice), 1000n);
  const isAdded = taxable && !taxIncluded;
  return Number(amount + (isAdded ? divideHalfAway(amount * thousandths(taxRate), 100_000n) : 0n));
}

export function balanceOf(lines, charges, payments, discounts = []) {
  const billed = charges.filter(({ kind, billTo }) => kind === 'charge' && billTo === 'customer');
  const given = discounts.filter(({ billTo }) => billTo === 'customer');
  const percentages = given.filter(({ percent }) => percent);
  const latest = percentages.find((one) =>
    percentages.every((other) => other.at + other.id <= one.at + one.id),
  );
  const full = BigInt(sum(billed, (line) => Math.max(0, gross(line))));
  const share = Number(divideHalfAway(full * thousandths(latest?.percent ?? 0), 100_000n));
  const less = (owed, off) => (owed > 0 ? Math.max(0, owed - off) : owed);

  const goods = sum(lines, ({ qty, unitPrice }) => qty * unitPrice);
  const total = less(
    less(sum(billed, gross), share) + goods,
    sum(given, ({ amount }) => amount ?? 0),
  );
  return total - sum(payments, ({ amount }) => amount);
}

/** The lines that fitting parts added. Only a part's earliest fitting counts, until it is removed. */
export function partLines(applied) {
  const fittings = applied.filter(({ payload }) => payload.fitting);
  const about = (entityId, list) => list.filter((each) => each.entityId === entityId);
  return fittings.flatMap((own) => {
    const story = about(own.entityId, applied);
    const { jobId, qty } = story.find(({ kind }) => kind === 'assignPart').payload;
    const isVoid =
      story.some(({ kind }) => kind === 'removePart') ||
      least(about(own.entityId, fittings), ({ at, by }) => at + by) !== own;
    const { charge, unitCost } = own.payload.fitting;
    const prices = [
      ...(charge ? [{ ...charge, kind: 'charge', quantity: charge.quantity ?? qty }] : []),
      ...(unitCost ? [{ kind: 'cost', unitPrice: unitCost, quantity: qty }] : []),
    ];
    const origin = { table: 'chargeLines', jobId, by: own.by, isVoid };
    return prices.map((price) => ({
      ...price,
      ...origin,
      id: derivedId('fitting', own.id, price.kind),
    }));
  });
}

/** The ids of the rows that are left standing by all of the voids and corrections. */
export function standingIds(rows, applied) {
  const acts = applied.flatMap(({ kind, id, entityId, payload, at, by }) => {
    if (/^(void|removePart)/.test(kind)) return [{ on: entityId, order: `${at}${id}:change`, by }];
    return payload.replacesId
      ? [{ on: payload.replacesId, order: at + entityId, by, next: entityId }]
      : [];
  });
  function survivor(row) {
    if (!row || row.isVoid) return [];
    const winner = least(
      acts.filter(({ on }) => on === row.id),
      ({ by, order }) => `${Number(by === row.by)}${order}`,
    );
    return winner ? survivor(rows.get(winner.next)) : [row.id];
  }
  return new Set([...rows.values()].filter(({ replacesId }) => !replacesId).flatMap(survivor));
}

/** What each change took from stock. A part goes back once, however many people remove it. */
export function stockTaken(change, applied) {
  const { kind, entityId, payload } = change;
  if (kind === 'assignPart') return payload;
  const first = (wanted) =>
    applied.find((each) => each.kind === wanted && each.entityId === entityId);
  if (kind !== 'removePart' || first(kind).id !== change.id) return null;
  const { partId, qty } = first('assignPart').payload;
  return { partId, qty: -qty };
}
