import { useState, type Ref } from 'react';
import { type TextInput, type TextInputProps } from 'react-native';
import { wordsOf } from '@/i18n';
import { createStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Box } from './primitives';

const t = wordsOf('common');

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...input }: Props) {
  const { tightFontScale } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Box style={[styles.box, focused && styles.focused]}>
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={tightFontScale}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </Box>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, size, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
