import { createStyles } from '@/theme';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the knob is only drawn: a native one would be a second control. */
export function ToggleRow({ label, hint, value, onChange, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Box style={styles.words}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Box>
      <Box style={[styles.track, value && styles.trackOn]}>
        <Box style={[styles.knob, value && styles.knobOn]} />
      </Box>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  knob: {
    width: 16,
    height: 16,
    marginHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  knobOn: { width: 22, height: 22, marginHorizontal: 2, backgroundColor: colors.onPrimary },
}));
