import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, TextInput, type ViewProps } from 'react-native';

export type KeyboardSafeProps = Pick<ViewProps, 'style' | 'children'>;

/**
 * Ends above the keyboard. It must start at the top of the window. Android needs the padding as
 * much as iOS does, since an edge-to-edge window is not resized for the keyboard.
 */
export function KeyboardSafe(props: KeyboardSafeProps) {
  // The view hears only of a keyboard that opens after it, so one that is already up is put away.
  const [fieldBehind] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => fieldBehind?.blur(), [fieldBehind]);
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
