import type { ComponentType } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { GestureResponderEvent, StyleProp, ViewProps, ViewStyle } from 'react-native';

export type BoxProps = Pick<
  ViewProps,
  'style' | 'children' | 'testID' | 'role' | 'aria-label' | 'aria-hidden' | 'aria-live'
>;

export interface PressProps
  extends
    BoxProps,
    Pick<ViewProps, 'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected'> {
  onPress?: (event: GestureResponderEvent) => void;
  disabled?: boolean;
  /** Laid over `style` while a finger is on it. */
  pressedStyle: StyleProp<ViewStyle>;
}

/** A view that only lays out. It takes no touches and is not measured, which makes it cheap in a browser. */
export const Box: ComponentType<BoxProps> = View;

/** Beneath `Text` and `Icon`. */
export const Words = Text;

/** Beneath `Touchable`. */
export function Press({ style, pressedStyle, ...rest }: PressProps) {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}
