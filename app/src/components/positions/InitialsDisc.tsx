import { View } from 'react-native';
import { Text } from '@/components/ui';
import { createStyles } from '@/theme';

function initials(name: string): string {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // By code point, so that a first letter outside the basic plane is not cut in half.
  return ends
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function InitialsDisc({ name, faded }: { name: string; faded?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, faded && styles.faded]}>
      <Text variant="label" color="onPrimary" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  faded: { backgroundColor: colors.muted },
}));
