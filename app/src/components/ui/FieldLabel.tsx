import { useWindowDimensions } from 'react-native';
import { createStyles, useTheme, type ColorName } from '@/theme';
import { Posed } from './Posed';
import { Text } from './Text';

interface Props {
  label: string;
  raised: boolean;
  color: ColorName;
}

/** Rests inside an empty field, and rises onto its border. The input itself carries the name. */
export function FieldLabel({ label, raised, color }: Props) {
  const { size, type, tightFontScale } = useTheme();
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, tightFontScale);
  return (
    <Posed
      aria-hidden
      translateY={raised ? 0 : size.field / 2}
      scale={raised ? type.caption.fontSize / type.large.fontSize : 1}
      style={[styles.label, { top: (-type.large.lineHeight * scale) / 2 }]}
    >
      <Text variant="large" color={color} numberOfLines={1} maxFontSizeMultiplier={tightFontScale}>
        {label}
      </Text>
    </Posed>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  label: {
    position: 'absolute',
    left: space.md,
    maxWidth: '90%',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    transformOrigin: 'left center',
  },
}));
