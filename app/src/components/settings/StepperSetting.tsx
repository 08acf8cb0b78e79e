import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Stepper, Text, Wrap } from '@/components/ui';

interface Props extends Omit<ComponentProps<typeof Stepper>, 'children'> {
  hint: string;
}

export function StepperSetting({ hint, ...stepper }: Props) {
  return (
    <View>
      <Wrap spread>
        <Text variant="label">{stepper.label}</Text>
        <Stepper {...stepper} />
      </Wrap>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </View>
  );
}
