import { createStyles } from '@/theme';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T extends string | number | boolean>(props: Props<T>) {
  const styles = useStyles();
  return (
    <Box role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const active = value === props.value;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={active}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <Box style={[styles.segment, active && styles.active]}>
              <Text variant="label" align="center" color={active ? 'primary' : 'mutedStrong'}>
                {label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.segment,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.segment - 2,
    borderWidth: 1,
    borderColor: colors.track,
  },
  active: { borderColor: colors.line, backgroundColor: colors.card, boxShadow: shadow.card },
}));
