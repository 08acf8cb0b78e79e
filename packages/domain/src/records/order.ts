interface Made {
  id: string;
  createdAt: string;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** One order on every device, whatever order the rows arrived in. */
export const oldestFirst = (a: Made, b: Made): number =>
  compare(a.createdAt, b.createdAt) || compare(a.id, b.id);
