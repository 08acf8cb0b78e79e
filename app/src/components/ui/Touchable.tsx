import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({ style, role = 'button', ...rest }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ size }) => ({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
