import { createStyles } from '@/theme';
import { userActed } from './formErrors';
import { Press, type PressProps } from './primitives';
import { withoutSecondTap } from './secondTap';

interface Props extends Omit<PressProps, 'pressedStyle'> {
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
    <Press
      {...rest}
      role={role}
      onPress={onPress && press}
      style={[styles.target, style, rest.disabled && styles.disabled]}
      pressedStyle={styles.pressed}
    />
  );
}

const useStyles = createStyles(({ size }) => ({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
