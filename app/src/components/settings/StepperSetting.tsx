import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Stepper, Text, Wrap } from '@/components/ui';
import { createStyles } from '@/theme';

interface Props extends Omit<ComponentProps<typeof Stepper>, 'children'> {
  hint: string;
  /** The value with its unit. */
  shown: string;
}

export function StepperSetting({ hint, shown, ...stepper }: Props) {
  const styles = useStyles();
  return (
    <View>
      <Wrap spread>
        <Text variant="label">{stepper.label}</Text>
        <Stepper {...stepper}>
          <Text aria-live="polite" variant="label" align="center" style={styles.value}>
            {shown}
          </Text>
        </Stepper>
      </Wrap>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ size }) => ({
  value: { minWidth: size.field },
}));
