import { jobTotals, taxedAmount, type ChargeLine } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Wrap } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useTheme, type ColorName } from '@/theme';

interface Props {
  detail: JobDetail;
  lines: readonly ChargeLine[];
}

/** What the lines in the form come to, and where they would leave the balance. */
export function LineFigures({ detail, lines }: Props) {
  const { t } = useTranslation('money');
  const { tightFontScale } = useTheme();
  const money = useMoney();
  const kept = detail.chargeLines.filter(({ id }) => id !== lines[0]?.replacesId);
  const { balance } = jobTotals({ ...detail, chargeLines: [...kept, ...lines] });
  const sum = (part: 'net' | 'tax' | 'gross') =>
    lines.reduce((total, line) => total + taxedAmount(line)[part], 0);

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
    <Wrap spread testID="line-figures">
      {(['net', 'tax', 'gross'] as const).map((part) => figure(t(`line.${part}`), sum(part)))}
      {figure(
        t(balance < 0 ? 'summary.inCredit' : 'line.newBalance'),
        Math.abs(balance),
        balance > 0 ? 'owed' : 'success',
      )}
    </Wrap>
  );
}
