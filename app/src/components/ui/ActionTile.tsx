import { useWindowDimensions } from 'react-native';
import { createStyles, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  hint?: string;
  tone?: Tone;
  disabled?: boolean;
}

/** Inside a `Wrap`, tiles fall into pairs, or into one column when the text is large. */
export function ActionTile({ label, icon, hint, tone, ...rest }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable {...rest} style={[styles.tile, fontScale > 1.2 && styles.alone]}>
      <IconDisc icon={icon} tone={tone} size={32} tile />
      <Box style={styles.words}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Box>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, size, space }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    flexGrow: 1,
    flexBasis: '45%',
    gap: space.sm,
    minHeight: size.field,
    padding: space.sm + 2,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  alone: { flexBasis: '100%' },
  words: { flex: 1 },
}));
