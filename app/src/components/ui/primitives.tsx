import type { ComponentType } from 'react';
import { Text, View, type ViewProps } from 'react-native';

export type BoxProps = Pick<
  ViewProps,
  'style' | 'children' | 'testID' | 'role' | 'aria-label' | 'aria-hidden'
>;

/** A view that only lays out. It takes no touches and is not measured, which makes it cheap in a browser. */
export const Box: ComponentType<BoxProps> = View;

/** Beneath `Text` and `Icon`. */
export const Words = Text;
