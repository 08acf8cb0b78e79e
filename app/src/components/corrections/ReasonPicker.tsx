import { MAX_LABEL_CHARS } from '@field-service/domain';
import { Chip, Field, Wrap } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('job');

interface Props {
  choices: readonly string[];
  value: string;
  onChange: (reason: string) => void;
  /** After a try at saving, a missing reason is pointed out. */
  checked: boolean;
}

export function ReasonPicker({ choices, value, onChange, checked }: Props) {
  return (
    <>
      <Wrap>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={choice}
            selected={value === choice}
            onPress={() => onChange(choice)}
          />
        ))}
      </Wrap>
      <Field
        label={t('corrections.reason')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_LABEL_CHARS}
        error={checked && !value.trim() ? t('corrections.reasonNeeded') : null}
      />
    </>
  );
}
