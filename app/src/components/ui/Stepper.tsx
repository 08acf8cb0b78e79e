import { parseWholeNumber } from '@field-service/domain';
import { useState, type ReactNode } from 'react';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { FormError } from './FormError';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Box } from './primitives';
import { Text } from './Text';

const t = wordsOf(['common', 'typing']);

interface Props {
  /** What is counted: it names the field, and the buttons "Decrease …" and "Increase …". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Follows the number: "days". */
  unit?: string;
  /** Hears false while what is typed cannot be taken, so that a form does not save `value`. */
  onValidity?: (isValid: boolean) => void;
  /** A field of the caller's own, for more than whole numbers. */
  children?: ReactNode;
}

/** A number that is stepped or typed. */
export function Stepper(props: Props) {
  const { label, value, onChange, min, max, step = 1, unit, onValidity, children } = props;
  const styles = useStyles();
  const [typed, setTyped] = useState<string | null>(null);

  function read(text: string): number | null {
    const number = parseWholeNumber(text);
    return number !== null && number >= min && number <= max ? number : null;
  }
  function take(text: string | null, number: number | null) {
    setTyped(text);
    onValidity?.(number !== null);
    if (number !== null) onChange(number);
  }
  // 1.1 - 1 is 0.10000000000000009 in binary; twelve digits drop the noise and nothing else.
  const move = (by: number) =>
    take(null, Math.min(max, Math.max(min, Number((value + by).toPrecision(12)))));
  const isInvalid = typed !== null && read(typed) === null;

  return (
    <Box>
      <Box style={styles.row}>
        <IconButton
          filled
          repeats
          icon="remove"
          label={t('decrease', { label })}
          disabled={value <= min && !isInvalid}
          onPress={() => move(-step)}
        />
        {children ?? (
          <Input
            selectTextOnFocus
            inputMode="numeric"
            aria-label={label}
            aria-invalid={isInvalid}
            value={typed ?? String(value)}
            onChangeText={(text) => take(text, read(text))}
            onBlur={() => setTyped(isInvalid ? typed : null)}
            style={[styles.count, isInvalid && styles.invalid]}
          />
        )}
        {unit ? <Text style={styles.unit}>{unit}</Text> : null}
        <IconButton
          filled
          repeats
          icon="add"
          label={t('increase', { label })}
          disabled={value >= max && !isInvalid}
          onPress={() => move(step)}
        />
      </Box>
      {isInvalid && <FormError>{t('typing:wholeNumber', { min, max })}</FormError>}
    </Box>
  );
}

const useStyles = createStyles(({ colors, fonts, radius, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  count: {
    width: 1.5 * size.touch,
    minHeight: size.touch,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    fontFamily: fonts.semibold,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.danger },
  unit: { paddingLeft: space.sm },
}));
