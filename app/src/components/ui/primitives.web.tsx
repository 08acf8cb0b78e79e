import { useState, type CSSProperties, type HTMLAttributes, type MouseEvent } from 'react';
import { StyleSheet, Text, type GestureResponderEvent, type TextProps } from 'react-native';
import type { BoxProps, PressProps } from './primitives';

// react-native-web gives every view and text a dozen hooks, for touches and measuring. Most need
// only their styles, so these are bare elements that look the same.

/** In react-native-web, `StyleSheet` is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

function look(...styles: unknown[]) {
  const [className, inline] = resolve(styles);
  return { className, style: inline ?? undefined };
}

/** A name with `$raw` makes one class, which any other style outranks. */
const resets = StyleSheet.create({
  box$raw: {
    position: 'relative',
    zIndex: 0,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    minWidth: 0,
    minHeight: 0,
    margin: 0,
    padding: 0,
    boxSizing: 'border-box',
    border: '0 solid black',
    backgroundColor: 'transparent',
    textAlign: 'inherit',
  },
  words$raw: {
    position: 'relative',
    margin: 0,
    boxSizing: 'border-box',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: {
    maxWidth: '100%',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    wordWrap: 'normal',
  },
  fewLines: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    textOverflow: 'ellipsis',
    WebkitBoxOrient: 'vertical',
  },
  pressable: { cursor: 'pointer', touchAction: 'manipulation' },
} as Record<string, object>);

export function Box({ style, testID, ...rest }: BoxProps) {
  return <div {...rest} data-testid={testID} {...look(resets.box$raw, style)} />;
}

function cutTo(lines: number | undefined) {
  if (lines === 1) return resets.oneLine;
  return lines && [resets.fewLines, { WebkitLineClamp: lines }];
}

export function Words(props: TextProps) {
  // A browser scales and selects text by itself.
  const {
    style,
    testID,
    numberOfLines,
    allowFontScaling: _scales,
    maxFontSizeMultiplier: _most,
    selectable: _selectable,
    ...rest
  } = props;
  if ('ref' in rest || rest.onPress || rest.onLayout) return <Text {...props} />;
  return (
    <span
      dir="auto"
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...(rest as HTMLAttributes<HTMLElement>)}
      data-testid={testID}
      {...look(resets.words$raw, cutTo(numberOfLines), style)}
    />
  );
}

export function Press({ style, pressedStyle, testID, onPress, ...rest }: PressProps) {
  const [isPressed, setPressed] = useState(false);
  const release = () => setPressed(false);
  function click(event: MouseEvent) {
    // React passes a click in a sheet on to the control that the sheet is rendered in.
    event.stopPropagation();
    onPress?.(event as unknown as GestureResponderEvent);
  }
  return (
    <button
      type="button"
      {...rest}
      data-testid={testID}
      onClick={click}
      onPointerDown={() => setPressed(true)}
      onPointerUp={release}
      onPointerLeave={release}
      onPointerCancel={release}
      {...look(
        resets.box$raw,
        !rest.disabled && resets.pressable,
        style,
        isPressed && !rest.disabled && pressedStyle,
      )}
    />
  );
}
