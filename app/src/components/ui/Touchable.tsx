import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { userActed } from './formErrors';
import { withoutSecondTap } from './secondTap';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that people tap several times in a row. Any other takes a double tap as one. */
  repeats?: boolean;
}

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({ style, role = 'button', repeats, onPress, ...rest }: Props) {
  const styles = useStyles();
  const press = withoutSecondTap(
    (event) => {
      userActed.send();
      onPress?.(event);
    },
    { repeats },
  );
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={onPress && press}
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
