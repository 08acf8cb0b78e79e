import { KeyboardAvoidingView, type ViewProps } from 'react-native';

export type KeyboardSafeProps = Pick<ViewProps, 'style' | 'children'>;

/**
 * Ends above the keyboard. It must start at the top of the window. Android needs the padding as
 * much as iOS does, since an edge-to-edge window is not resized for the keyboard.
 */
export function KeyboardSafe(props: KeyboardSafeProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
