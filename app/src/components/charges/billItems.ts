import { oldestFirst, type Bill, type ChargeLine } from '@field-service/domain';

const SECTIONS = ['charges', 'covered', 'costs'] as const;
type Section = (typeof SECTIONS)[number];
type Entered = ChargeLine | Bill['discounts'][number];

function sectionOf(row: Entered): Section {
  if ('kind' in row && row.kind === 'cost') return 'costs';
  return row.billTo === 'customer' ? 'charges' : 'covered';
}

/** Each section's name and then its rows, newest first, so that one that was just saved is in view. */
export function billItems({ lines, discounts }: Bill): (Section | Entered)[] {
  const rows = [...lines, ...discounts].sort(oldestFirst).reverse();
  return SECTIONS.flatMap((section) => {
    const own = rows.filter((row) => sectionOf(row) === section);
    return own.length > 0 ? [section, ...own] : [];
  });
}
