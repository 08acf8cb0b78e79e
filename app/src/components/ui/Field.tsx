import { useId, useState, type ReactNode, type Ref } from 'react';
import { type StyleProp, type TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { FieldLabel } from './FieldLabel';
import { FormError } from './FormError';
import { Input } from './Input';
import { Box } from './primitives';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string | null;
  /** Sits beneath while there is no error. */
  hint?: string;
  /** Such as a currency sign; shows once the label has risen. */
  prefix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, hint, prefix, trailing, style, ...input }: FieldProps) {
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const raised = focused || input.value !== '';
  const note = error || hint;
  const described = { 'aria-invalid': Boolean(error), 'aria-describedby': note && noteId };
  return (
    <Box style={[styles.field, style]}>
      <Box style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix && raised ? (
          <Text aria-hidden variant="large" color="muted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          accessibilityHint={note}
          {...described}
          {...input}
          placeholder={raised ? input.placeholder : undefined}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.area,
            Boolean(prefix) && raised && styles.afterPrefix,
          ]}
        />
        {trailing}
        <FieldLabel
          label={label}
          raised={raised}
          color={error ? 'danger' : focused ? 'primary' : 'muted'}
        />
      </Box>
      {error ? (
        <FormError id={noteId} style={styles.note}>
          {error}
        </FormError>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" color="muted" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

const useStyles = createStyles(({ colors, radius, size, space }) => ({
  field: { gap: space.xs, paddingTop: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  area: {
    minHeight: size.textArea - space.sm,
    maxHeight: size.textArea * 1.5,
    // Long text scrolls through the padding, and would run into the label.
    marginTop: space.sm,
    textAlignVertical: 'top',
  },
  prefix: { paddingLeft: space.gutter },
  afterPrefix: { paddingLeft: space.xs },
  note: { paddingHorizontal: space.xs },
}));
