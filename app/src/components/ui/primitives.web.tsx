import type { CSSProperties } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { BoxProps } from './primitives';

// react-native-web gives every view and text a dozen hooks, for touches and measuring. Most need
// only their styles, so these are bare elements that look the same.

/** In react-native-web, `StyleSheet` is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** A name with `$raw` makes one class, which any other style outranks. */
const resets = StyleSheet.create({
  box$raw: {
    position: 'relative',
    zIndex: 0,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    border: '0 solid black',
  },
  words$raw: {
    position: 'relative',
    boxSizing: 'border-box',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
} as Record<string, object>);

export function Box({ style, testID, ...rest }: BoxProps) {
  const [className, inline] = resolve([resets.box$raw, style]);
  return <div {...rest} data-testid={testID} className={className} style={inline ?? undefined} />;
}

export function Words(props: TextProps) {
  // A browser scales text by itself.
  const {
    style,
    children,
    'aria-hidden': isHidden,
    allowFontScaling: _scales,
    maxFontSizeMultiplier: _most,
    ...more
  } = props;
  if (Object.keys(more).length > 0) return <Text {...props} />;
  const [className, inline] = resolve([resets.words$raw, style]);
  return (
    <span dir="auto" aria-hidden={isHidden} className={className} style={inline ?? undefined}>
      {children}
    </span>
  );
}
