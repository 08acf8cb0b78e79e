import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '@/theme';
import { userActed } from './formErrors';

/** The bare text input inside a field, a search or a stepper. */
export function Input({ style, ...input }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors } = useTheme();
  const styles = useStyles();
  // react-native-web selects on a timer, which can come after a scanner's first character.
  const selectsByItself = input.selectTextOnFocus && Platform.OS === 'web';
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      {...input}
      selectTextOnFocus={input.selectTextOnFocus && !selectsByItself}
      onChangeText={(text) => {
        userActed.send();
        input.onChangeText?.(text);
      }}
      onFocus={(event) => {
        if (selectsByItself) (event.target as unknown as { select(): void }).select();
        input.onFocus?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors, type }) => ({
  input: { fontFamily: type.large.fontFamily, fontSize: type.large.fontSize, color: colors.text },
}));
