import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Stepper, Text } from '@/components/ui';
import { createStyles } from '@/theme';

interface Props extends Omit<ComponentProps<typeof Stepper>, 'children'> {
  hint: string;
}

export function StepperSetting({ hint, ...stepper }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.setting}>
      <View>
        <Text variant="label">{stepper.label}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </View>
      <Stepper {...stepper} />
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({ setting: { gap: space.sm } }));
