import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayPickerProps } from './DayPicker';

/** The browser's own date input, laid unseen over the control. */
export function DayPicker({ day, onPick, label, children }: DayPickerProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && styles.focused}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={day}
        style={cover}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onPick(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  focused: { borderRadius: 12, outlineWidth: 2, outlineStyle: 'solid' },
});
