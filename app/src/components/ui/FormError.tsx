import { useContext, useEffect, useRef } from 'react';
import type { Text as NativeText, TextProps } from 'react-native';
import { ShownErrors } from './formErrors';
import { Text } from './Text';

/** What is wrong with a form's input. The form's `pill` button scrolls the first into view. */
export function FormError(props: TextProps) {
  const shown = useContext(ShownErrors);
  const text = useRef<NativeText>(null);
  useEffect(() => {
    const node = text.current;
    if (!node) return;
    shown?.add(node);
    return () => void shown?.delete(node);
  }, [shown]);
  return (
    <Text {...props} ref={text} role="alert" aria-live="polite" variant="caption" color="danger" />
  );
}
