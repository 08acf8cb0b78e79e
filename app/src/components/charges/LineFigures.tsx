import { taxedAmount, type ChargeLine } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { View } from 'react-native';
import { OverAgreed } from '@/components/estimates/OverAgreed';
import { Text, Wrap } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { useTheme, type ColorName } from '@/theme';
import { totalsWith } from './totalsWith';

const t = wordsOf('money');

interface Props {
  detail: JobDetail;
  line: ChargeLine;
  /** An estimate's line moves no balance. */
  isEstimate: boolean;
}

/** What the line in the form comes to, and where it would leave the balance. */
export function LineFigures({ detail, line, isEstimate }: Props) {
  const { tightFontScale } = useTheme();
  const money = useMoney();
  const { balance, total } = totalsWith(detail, line);
  const amounts = taxedAmount(line);
  // A cost moves the balance only when it takes a charge's place.
  const isBilled = !isEstimate && (line.kind === 'charge' || balance !== detail.totals.balance);

  const figure = (label: string, minor: number, color: ColorName = 'text') => (
    <View accessible key={label}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={tightFontScale}>
        {label}
      </Text>
      <Text weight="bold" color={color} maxFontSizeMultiplier={tightFontScale}>
        {money(minor)}
      </Text>
    </View>
  );
  return (
    <>
      {!isEstimate && line.kind === 'charge' && <OverAgreed detail={detail} total={total} />}
      <Wrap spread testID="line-figures">
        {(['net', 'tax', 'gross'] as const).map((part) => figure(t(`line.${part}`), amounts[part]))}
        {isBilled &&
          figure(
            t(balance < 0 ? 'summary.inCredit' : 'line.newBalance'),
            Math.abs(balance),
            balance > 0 ? 'owed' : 'success',
          )}
      </Wrap>
    </>
  );
}
