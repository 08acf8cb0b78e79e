import { createStyles } from '@/theme';
import { chosenState } from './chosenState';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts rather than chooses. */
  selected?: boolean;
  icon?: IconName;
  /** A second, smaller line, for chips that stand one above another. */
  detail?: string;
}

export function Chip({ label, onPress, selected, icon, detail }: Props) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'primary';
  return (
    <Touchable {...chosenState(selected)} onPress={onPress} style={styles.target}>
      <Box style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} color={ink} size={16} />}
        <Text variant="label" color={ink} style={detail ? styles.lines : styles.label}>
          {label}
          {detail ? <Text variant="caption" color={ink}>{`\n${detail}`}</Text> : null}
        </Text>
      </Box>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    borderRadius: radius.lg + space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  lines: { flex: 1 },
}));
