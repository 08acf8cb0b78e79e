import type { Statement, StatementLine } from '@field-service/domain';
import { Fragment } from 'react';
import { Box, ListHeading, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { billSections, wordBillLine } from '@/utils/wordBillLine';

const t = wordsOf('print', 'page');

interface LineProps {
  line: StatementLine;
  isLarge?: boolean;
  hidesAmount?: boolean;
}

function Line({ line, isLarge, hidesAmount }: LineProps) {
  const styles = useStyles();
  const { title, details, amount } = wordBillLine(line, useAccount().company.currency);
  const variant = isLarge ? 'heading' : 'label';
  return (
    <Box style={styles.line}>
      <Box style={styles.words}>
        <Text variant={variant} weight="regular">
          {title}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
      </Box>
      {!hidesAmount && <Text variant={variant}>{amount}</Text>}
    </Box>
  );
}

/** All of a statement but its total, which its screen keeps in view. For a column with gaps. */
export function StatementView({
  statement,
  ...look
}: { statement: Statement } & Omit<LineProps, 'line'>) {
  const money = useMoney();
  const { purpose, item, serial, workDone, lines, taxes, terms } = statement;
  return (
    <>
      {purpose !== 'delivery' && (
        <Text color="muted">
          {[item, serial && t('serial', { serials: serial })].filter(Boolean).join(' · ')}
        </Text>
      )}
      {workDone.length > 0 && <ListHeading flush title={t(`workDone.${purpose}`)} />}
      {workDone.map((text, index) => (
        <Text key={index}>{text}</Text>
      ))}
      {lines.length === 0 && <Text color="muted">{t('noLines')}</Text>}
      {billSections(statement).map((section) => (
        <Fragment key={section.heading}>
          <ListHeading flush title={section.heading} />
          {section.lines.map((line) => (
            <Line key={line.id} line={line} {...look} />
          ))}
        </Fragment>
      ))}
      {taxes.map(({ rate, tax }) => (
        <Text key={rate} variant="caption" color="muted">
          {`${t('taxIncluded', { rate })}: ${money(tax)}`}
        </Text>
      ))}
      {terms !== null && (
        <>
          <ListHeading flush title={t('terms')} />
          <Text variant="caption">{terms}</Text>
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
}));
