import { formatMoney, type Statement, type StatementLine } from '@field-service/domain';
import { wordsOf } from '@/i18n';

const t = wordsOf('print', 'page');

export interface BillLineWords {
  title: string;
  details: string[];
  amount: string;
}

function quantityWords(quantity: number, unit: string | null): string {
  const isMeasured = unit === 'hour' || unit === 'mile' || unit === 'km';
  return isMeasured ? t(`units.${unit}`, { count: quantity }) : String(quantity);
}

/** A line as the customer reads it, on a screen or on paper. */
export function wordBillLine(line: StatementLine, currency: string): BillLineWords {
  const amount = formatMoney(line.gross, currency);
  switch (line.of) {
    case 'goods': {
      const each = t('each', {
        quantity: line.quantity,
        price: formatMoney(line.unitPrice, currency),
      });
      const serials =
        line.serials.length > 0 ? [t('serial', { serials: line.serials.join(', ') })] : [];
      return { title: line.description, details: [`${line.code} · ${each}`, ...serials], amount };
    }
    case 'charge': {
      const { quantity, unit, unitPrice, plusTaxRate: rate } = line;
      const terms = {
        quantity: quantityWords(quantity, unit),
        price: formatMoney(unitPrice, currency),
        rate,
      };
      const each = t(rate === null ? 'each' : 'eachPlusTax', terms);
      return { title: line.description, details: unitPrice === line.gross ? [] : [each], amount };
    }
    case 'covered': {
      const { quantity, description } = line;
      const title = quantity === 1 ? description : t('each', { quantity, price: description });
      return { title, details: [t(`covered.${line.by}`)], amount: t('noCharge') };
    }
    case 'discount': {
      const { percent } = line;
      return {
        title: percent === null ? t('discount') : t('percentDiscount', { percent }),
        details: [],
        amount,
      };
    }
    default:
      // A signature's statement may come from a later release, with a sort of line that is new.
      return { title: (line as { description?: string }).description ?? '', details: [], amount };
  }
}

/** An estimate sets what it offers apart from the rest of the bill. Empty sections are left out. */
export function billSections({ lines, estimatedIds }: Pick<Statement, 'lines' | 'estimatedIds'>) {
  const offered = lines.filter(({ id }) => estimatedIds.includes(id));
  const rest = lines.filter((line) => !offered.includes(line));
  return [
    { heading: t('estimated'), lines: offered },
    { heading: t(offered.length > 0 ? 'alsoBilled' : 'lines'), lines: rest },
  ].filter((section) => section.lines.length > 0);
}
