import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

export interface DayPickerProps {
  /** YYYY-MM-DD. */
  day: string;
  onPick(day: string): void;
  /** The control's accessible name, and the title of the phone's dialog. */
  label: string;
  /** What the control looks like. It must not take presses itself. */
  children: ReactNode;
}

export function DayPicker({ day, onPick, label, children }: DayPickerProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        onPress={() => setOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      <DatePicker
        modal
        mode="date"
        theme="light"
        title={label}
        open={open}
        // Noon exists on every day, which midnight does not where clocks change then.
        date={dayjs(`${day}T12:00`).toDate()}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onPick(dayjs(picked).format('YYYY-MM-DD'));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
